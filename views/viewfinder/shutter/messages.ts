import {defineTexts} from '../../../helpers/texts';

export const text = defineTexts('shutter', {
  label: 'Shutter',
  'label.recording': 'Stop recording',
  hint: 'Press for a photo. Hold for a clip.',
  'action.photo': 'Take a photo',
  'action.clip': 'Record a clip',
  captures: 'Captures',
  saved: 'Saved',
  'camera.notReady': 'Not saved. The camera has no picture yet.',
  'photo.failed':
    'Not saved. The camera did not take the photo. Check that the phone has space, then try again.',
  'clip.tooShort':
    'Too short for a clip, so a photo was saved. Keep holding to record.',
  'clip.failed':
    'The clip was not saved. The phone may be full: free some space, then try again.',
  'clip.cutShort':
    'Recording stopped early. The clip is saved up to that point.',
  'clip.silent':
    'Clip saved without sound. For sound, allow the microphone in system settings.',
  'unframed.saved': 'Saved, but not framed to the gate.',
  'unframed.failed': 'Not saved. The system’s camera did not open either.',
});
