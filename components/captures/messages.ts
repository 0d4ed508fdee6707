import {defineTexts} from '../../helpers/texts';

export const captureText = defineTexts('capture', {
  'name.angle': '{degrees}°',
  'name.unframed': 'Not framed to the gate',
  'name.spoken': '{type, select, video {Clip} other {Photo}}, {details}',
  'tag.clip': 'Clip',
  'tag.compare': 'Compare',
  'tag.tooWide': 'Too wide',
  'stamp.angle': '{degrees}° HFOV',
  'stamp.frame': 'Frame ({name}) {degrees}°',
  'stamp.estimated': 'Framing estimated',
  'stamp.tooWide': 'Wider than the phone saw',
  'stamp.share': '{share}% of the {axis} shown',
  'stamp.unseen': 'Hatching is wider than the phone saw',
  'stamp.noPhoto': 'No still was taken',
  'stamp.failed':
    'The stamp could not be drawn, so this still has none. For a stamped copy, open it in Captures, then Compare and Save.',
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
