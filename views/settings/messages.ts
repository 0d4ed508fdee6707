import {defineTexts} from '../../helpers/texts';

export const text = defineTexts('settings', {
  'bar.title': 'Settings',
  'heading.tools': 'Tools',
  'heading.privacy': 'Privacy',
  'heading.pro': 'Pro',
  'heading.about': 'About',
  'field.units': 'Units',
  'units.metric': 'Metric',
  'units.imperial': 'Imperial',
  'hint.units': 'For distances. Lenses and gates are always in millimetres.',
  'field.mains': 'Mains frequency',
  'mains.hertz': '{hertz} Hz',
  'hint.mains': 'Where the flicker calculator starts.',
  'field.appearance': 'Colours',
  'appearance.auto': 'Auto',
  'appearance.light': 'Light',
  'appearance.dark': 'Dark',
  'field.analytics': 'Analytics and crash reports',
  'hint.analytics':
    'Screens opened, how purchases end and where the app fails. Never pictures, places, figures or notes.',
  'pro.free': 'Free',
  'pro.owned': 'Pro: {plan}',
  'pro.until': 'Paid until {date}.',
  'pro.ended': 'Pro ended on {date}. All that you saved is still here.',
  'pro.plans': 'See plans',
  'row.credits': 'Data credits',
});
