import {defineTexts} from '../../helpers/texts';

export const modesText = defineTexts('modes', {
  'label.size': 'Size',
  'size.all': 'All',
  'tag.approximate': 'Approximate',
  'tag.chosen': 'Chosen',
  'detail.squeeze': '{squeeze} squeeze',
  'note.sameGates': 'Also for {bodies}.',
  'note.approximate':
    'An approximate mode is worked out from related ones, since no figure for it was found. Check it against the camera.',
});
