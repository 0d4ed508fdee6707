import type {GlyphName} from '../../components/Glyph';
import type {CalculatorId} from '../../typings/calculator';
import type {ProFeature} from '../../typings/entitlement';
import type {WorksheetMaker} from './form/worksheet';
import {aspectSheet} from './worksheets/aspect';
import {dataRateSheet} from './worksheets/dataRate';
import {depthOfFieldSheet} from './worksheets/depthOfField';
import {exposureSheet} from './worksheets/exposure';
import {falloffSheet} from './worksheets/falloff';
import {fieldOfViewSheet} from './worksheets/fieldOfView';
import {flickerSheet} from './worksheets/flicker';
import {frameRateSheet} from './worksheets/frameRate';
import {gelsSheet} from './worksheets/gels';
import {timecodeSheet} from './worksheets/timecode';
import {timelapseSheet} from './worksheets/timelapse';

interface CalculatorEntry {
  id: CalculatorId;
  group: (typeof GROUPS)[number];
  glyph: GlyphName;
  sheet: WorksheetMaker;
  /** Its answer depends on the active camera and mode, so it names them. */
  usesFormat?: true;
  pro?: ProFeature;
}

export const GROUPS = ['lens', 'light', 'time'] as const;

export const CALCULATORS: CalculatorEntry[] = [
  {
    id: 'depthOfField',
    group: 'lens',
    glyph: 'aperture-outline',
    sheet: depthOfFieldSheet,
    usesFormat: true,
  },
  {
    id: 'fieldOfView',
    group: 'lens',
    glyph: 'eye-outline',
    sheet: fieldOfViewSheet,
    usesFormat: true,
  },
  {
    id: 'aspect',
    group: 'lens',
    glyph: 'crop-outline',
    sheet: aspectSheet,
    usesFormat: true,
  },
  {
    id: 'exposure',
    group: 'light',
    glyph: 'contrast-outline',
    sheet: exposureSheet,
  },
  {id: 'flicker', group: 'light', glyph: 'pulse-outline', sheet: flickerSheet},
  {
    id: 'falloff',
    group: 'light',
    glyph: 'flashlight-outline',
    sheet: falloffSheet,
  },
  {
    id: 'gels',
    group: 'light',
    glyph: 'color-filter-outline',
    sheet: gelsSheet,
    pro: 'gels',
  },
  {
    id: 'frameRate',
    group: 'time',
    glyph: 'speedometer-outline',
    sheet: frameRateSheet,
  },
  {
    id: 'timelapse',
    group: 'time',
    glyph: 'timer-outline',
    sheet: timelapseSheet,
  },
  {id: 'timecode', group: 'time', glyph: 'time-outline', sheet: timecodeSheet},
  {
    id: 'dataRate',
    group: 'time',
    glyph: 'server-outline',
    sheet: dataRateSheet,
    usesFormat: true,
    pro: 'dataRate',
  },
];
