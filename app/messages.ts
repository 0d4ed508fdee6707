import {defineTexts} from '../helpers/texts';

export const text = defineTexts('app', {
  'tab.Viewfinder': 'Viewfinder',
  'tab.Sun': 'Sun',
  'tab.Calculators': 'Calculators',
  'tab.Log': 'Log',
  'tab.Kit': 'Kit',
  'crash.bar': 'Something went wrong',
  'crash.title': 'This screen stopped working',
  'crash.detail': 'Everything that you saved is still on this phone.',
  'storage.unread':
    'Your saved {what} could not be read and were left as they are. Changes to them will not be kept. Restart the app to try again.',
  'storage.newer':
    'Your saved {what} come from a newer version and were left as they are. Update the app to open them.',
  'storage.damaged':
    'Your saved {what} were damaged. What could be read is here, and the original is kept aside.',
  'storage.unsaved':
    'Your {what} could not be saved. Free some space on this phone; saving is tried again when you come back to the app.',
  'storage.what':
    '{slice, select, rigs {rigs} captures {captures} log {takes} gearLists {gear lists} rateCards {rate cards} locations {locations} calibrations {calibrations} other {settings}}',
  'storage.dismiss': 'OK',
});
