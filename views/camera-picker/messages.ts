import {defineTexts} from '../../helpers/texts';

export const text = defineTexts('cameraPicker', {
  'bar.title': 'Choose a camera',
  'bar.newRig': 'Camera for the new rig',
  'bar.compare': 'Tick two cameras',
  'search.label': 'Search cameras',
  'search.placeholder': 'Search: alexa 35, fx3, s16',
  'row.present': '{cameraName} · {modeLabel}',
  'row.custom': 'Custom gate',
  'row.compare': 'Compare two cameras',
  'detail.modes': '{count, plural, one {# mode} other {# modes}}',
  'detail.sameGates': 'Same gates as {body}',
  'tag.present': 'In use',
  'none.title': 'No camera matches',
  'none.detail':
    'Try fewer words, or type the size of its sensor as a custom gate.',
  'compare.ticked':
    '{count, select, 0 {None ticked yet} 1 {{first}, and one more} other {{first} and {second}}}',
  'compare.action': 'Compare',
  'gate.width': 'Width (mm)',
  'gate.height': 'Height (mm)',
  'gate.hint': 'The area that makes the picture, before any desqueeze.',
  'gate.squeeze': 'Squeeze',
  'gate.squeezeHint': '1 for spherical lenses, up to 2 for anamorphic.',
  'gate.name': 'Camera name (optional)',
});
