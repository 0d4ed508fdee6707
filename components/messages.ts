import {defineTexts} from '../helpers/texts';

export const commonText = defineTexts('common', {
  'action.back': 'Back',
  'action.close': 'Close',
  'action.cancel': 'Cancel',
  'action.save': 'Save',
  'action.add': 'Add',
  'action.edit': 'Edit',
  'action.delete': 'Delete',
  'action.share': 'Share',
  'action.undo': 'Undo',
  'action.retry': 'Try again',
  'action.openSettings': 'Open settings',
  'discard.title': 'Discard your changes?',
  'discard.action': 'Discard',
  'form.invalid': 'Not saved. Correct the marked fields.',
  'tag.pro': 'Pro',
  'limit.reached':
    'The limit of {max, number} is reached. Delete one to add another.',
});
