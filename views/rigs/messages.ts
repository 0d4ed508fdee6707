import {defineTexts} from '../../helpers/texts';

export const text = defineTexts('rigs', {
  'bar.title': 'Rigs',
  'bar.editor': 'Edit rig',
  'action.add': 'Add a rig',
  'action.edit': 'Edit {name}',
  'detail.retired': 'No longer in the camera list; using its saved gate',
  'detail.format': '{cameraName} · {modeLabel}',
  'detail.lenses':
    '{count, plural, =0 {No lenses} one {# lens} other {# lenses}} · {squeeze, select, none {spherical} other {{squeeze} anamorphic}}',
  'notice.deleted': 'Deleted “{name}”',
  'field.name': 'Name',
  'field.camera': 'Camera and mode',
  'hint.camera': 'A new camera or mode applies at once, and sets the squeeze.',
  'field.anamorphic': 'Anamorphic',
  'hint.anamorphic': 'Desqueezes every lens that has no squeeze of its own.',
  'field.squeeze': 'Squeeze',
  'hint.squeeze': 'From 1 to 2, such as 1.33, 1.8 or 2.',
  'kit.heading':
    '{count, plural, =0 {No lenses yet} one {# lens} other {# lenses}}',
  'kit.clear': 'Remove all',
  'kit.lens': 'Lens {number}',
  'kit.remove': 'Remove lens {number}',
  'kit.typed': 'Add lenses',
  'kit.placeholder': 'Such as 18 25 50 2x 24-290',
  'kit.hint': 'Primes and zooms in mm. A squeeze goes just after its lens.',
  'kit.reading': 'Read as {count, plural, one {# lens} other {# lenses}}',
  'kit.add': 'Add to kit',
  'error.notOneLens': 'One lens to a line. Write decimals with a point: 9.5.',
  'error.tooMany':
    'A rig holds {max, number} lenses, and this makes {count, number}. Remove some.',
});
