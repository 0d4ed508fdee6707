import {defineTexts} from '../../helpers/texts';

export const text = defineTexts('kit', {
  'bar.title': 'Kit',
  'row.Rigs': 'Rigs',
  'row.GearLists': 'Gear Lists',
  'row.RateCards': 'Rate Cards',
  'row.Captures': 'Captures',
  'row.FieldGuide': 'Field Guide',
  'row.Settings': 'Settings',
  'row.CameraPicker': 'Camera and mode',
  'detail.format': '{cameraName} · {modeLabel}',
});
