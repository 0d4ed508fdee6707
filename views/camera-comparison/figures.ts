import type {FigureRow} from '../../components/FigureTable';
import {resolutionName} from '../../core/optics/format';
import {
  angleAcross,
  desqueeze,
  fieldOf,
  fullFrameEquivalent,
} from '../../core/optics/gate';
import {squeezeName} from '../../core/optics/lenses';
import {trimDecimals} from '../../core/units/decimals';
import type {CameraMode} from '../../typings/camera';
import {text} from './messages';

type Row = [
  key: Parameters<typeof text>[0],
  figure: (mode: CameraMode) => string,
];

const mm = (value: number, places = 2) =>
  text('value.mm', {value: trimDecimals(value, places)});

const viewedWidth = (mode: CameraMode) => desqueeze(mode, mode.squeeze).width;

const table = (modes: CameraMode[], rows: Row[]): FigureRow[] =>
  rows.map(([key, figure]) => ({label: text(key), values: modes.map(figure)}));

export const gateRows = (modes: CameraMode[]): FigureRow[] =>
  table(modes, [
    ['row.width', mode => mm(mode.sensorWmm)],
    ['row.height', mode => mm(mode.sensorHmm)],
    ['row.diagonal', mode => mm(Math.hypot(mode.sensorWmm, mode.sensorHmm))],
    ['row.resolution', mode => resolutionName(mode) ?? text('value.none')],
    ['row.squeeze', mode => squeezeName(mode.squeeze)],
    [
      'row.aspect',
      mode => `${(viewedWidth(mode) / mode.sensorHmm).toFixed(2)}:1`,
    ],
    ['row.codecs', mode => mode.codecs.join(', ') || text('value.unlisted')],
    [
      'row.basis',
      mode => text(mode.approximate ? 'value.approximate' : 'value.published'),
    ],
  ]);

/** Each mode is taken with its own squeeze. */
export const lensRows = (modes: CameraMode[], focalMm: number): FigureRow[] =>
  table(modes, [
    [
      'row.angle',
      mode =>
        `${angleAcross(fieldOf(mode, focalMm, mode.squeeze).width).toFixed(
          1,
        )}°`,
    ],
    [
      'row.fullFrame',
      mode => mm(fullFrameEquivalent(mode, focalMm, mode.squeeze), 1),
    ],
    [
      'row.match',
      mode => mm((focalMm * viewedWidth(mode)) / viewedWidth(modes[0]), 1),
    ],
  ]);
