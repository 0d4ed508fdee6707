import {defineTexts} from '../../helpers/texts';

export const text = defineTexts('captureViewer', {
  title: 'Capture',
  'title.place': '{place, number} of {count, number}',
  'action.previous': 'Previous capture',
  'action.next': 'Next capture',
  'action.compare': 'Compare',
  'action.compareLabel': 'Lens Compare on this frame',
  'action.play': 'Play',
  'action.pause': 'Pause',
  'details.title': 'Details',
  'details.camera': 'Camera',
  'details.mode': 'Mode',
  'details.lens': 'Lens',
  'details.angle': 'Angle of view',
  'details.taken': 'Taken',
  'details.trust': 'Phone’s angle',
  trust:
    '{trust, select, calibrated {Calibrated} reported {Reported} other {Estimated}}',
  'note.clip':
    'The clip plays cropped to the gate. Its file is uncropped, so it is shared with a stamped still.',
  'note.gateLost': 'This clip’s gate could not be read, so it plays uncropped.',
  'note.unframed':
    'Not framed to the gate. The system’s camera took this, so it does not show this lens’s view.',
  'note.tooWide':
    'This lens is wider than the phone could show. The hatched part is missing.',
  'missing.title': 'This capture cannot be shown',
  'missing.detail': 'Its file is missing or damaged. You can delete it.',
});
