import {defineTexts} from '../../helpers/texts';

export const captureText = defineTexts('capture', {
  'name.angle': '{degrees}°',
  'name.unframed': 'Not framed to the gate',
  'name.spoken': '{type, select, video {Clip} other {Photo}}, {details}',
  'tag.clip': 'Clip',
  'tag.compare': 'Compare',
  'tag.tooWide': 'Too wide',
  'stamp.angle': '{degrees}° HFOV',
  'stamp.estimated': '{degrees}° HFOV (phone’s angle estimated)',
  'stamp.tooWide':
    'Wider than the phone could show: {width}% of the width, {height}% of the height',
  'save.failed':
    'Not saved. The phone may be full: free some space, then try again.',
  'share.failed':
    'Could not share. The phone may be full: free some space, then try again.',
  'share.uncropped.title': 'Clips are shared uncropped',
  'share.uncropped.detail':
    'A clip’s file shows all that the phone saw. Its stamped still goes with it, to show the gate.',
  'delete.title':
    'Delete {count, plural, one {this capture} other {# captures}}?',
  'delete.detail': 'Uncropped originals go too. This cannot be undone.',
  'delete.failed': 'Could not delete. Try again.',
});
