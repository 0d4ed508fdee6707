import {defineTexts} from '../../helpers/texts';

export const text = defineTexts('savedFrame', {
  title: 'Lens Compare',
  'tooWide.title': 'Wider than this photo',
  'readout.angle': '{across}° × {down}°',
  'tool.compare': 'Compare',
  'action.save': 'Save',
  'action.saveLabel': 'Save the {lens} as a new capture',
  saved: 'Saved',
  savedLabel: 'The {lens} is saved as a new capture.',
  'missing.title': 'No uncropped photo',
  'missing.detail':
    'This capture has no photo to try other lenses on. Take the frame again in the Viewfinder.',
});
