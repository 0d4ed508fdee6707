import {defineTexts} from '../../helpers/texts';

export const guideText = defineTexts('fieldGuide', {
  'bar.title': 'Field Guide',
  'action.calculate': 'Open the calculator',
});
