import {defineTexts} from '../../helpers/texts';

export const text = defineTexts('captures', {
  title: 'Captures',
  'title.selecting': '{count, plural, =0 {Select captures} other {# selected}}',
  'action.select': 'Select',
  'empty.title': 'No captures yet',
  'empty.detail':
    'In the Viewfinder, press the shutter for a photo or hold it for a clip. Each is stamped with its camera, lens and angle of view.',
  'empty.action': 'Back to the Viewfinder',
});
