import {defineTexts} from '../../helpers/texts';

export const text = defineTexts('welcome', {
  'app.name': 'Filmmaker Camera Toolkit',
  'app.line': 'Viewfinder, sun planner and calculators',
  'ask.title': 'Analytics and crash reports',
  'ask.detail':
    'When on, the app notes which screens you open, how purchases end and where it fails. It never notes your pictures, places, figures or notes.',
  'ask.later': 'You can change this in Settings.',
  'ask.off': 'Off',
  'ask.on': 'On',
});
