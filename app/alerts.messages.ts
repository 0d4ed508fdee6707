import {defineTexts} from '../helpers/texts';

export const alertText = defineTexts('alerts', {
  channel: 'Golden and blue hour',
  'title.golden_am': 'Morning golden hour',
  'title.golden_pm': 'Evening golden hour',
  'title.blue_am': 'Morning blue hour',
  'title.blue_pm': 'Evening blue hour',
  body: '{name}: starts at {time} ({offset})',
});
