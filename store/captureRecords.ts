import {
  array,
  boolean,
  enums,
  min,
  nullable,
  number,
  optional,
  string,
  type,
} from 'superstruct';
import {keptNames} from '../core/captures/keptNames';
import type {FilesPort} from '../device/ports/files';
import type {CaptureRecord} from '../typings/capture';
import {captureShape} from './captures';

const positive = () => min(number(), 0, {exclusive: true});

const footageShape = nullable(
  type({
    width: positive(),
    height: positive(),
    tangent: positive(),
    trust: enums(['calibrated', 'reported', 'estimated']),
  }),
);

const setupShape = type({
  cameraName: string(),
  modeLabel: string(),
  rig: type({
    sensorWmm: positive(),
    sensorHmm: positive(),
    lenses: array(
      type({
        id: string(),
        focalMm: positive(),
        longEndMm: optional(positive()),
        squeeze: optional(positive()),
      }),
    ),
    anamorphic: boolean(),
    squeeze: positive(),
  }),
  choice: type({lensId: nullable(string()), focalMm: positive()}),
  lines: type({
    ratios: array(positive()),
    extractionPct: enums([100, 95, 90, 80]),
  }),
  compare: boolean(),
});

const recordShape = type({
  capture: captureShape,
  shot: nullable(
    type({setup: setupShape, photo: footageShape, clip: footageShape}),
  ),
});

/** Rejects if the record is missing or damaged. */
export const readRecord = async (
  files: FilesPort,
  id: string,
): Promise<CaptureRecord> =>
  recordShape.create(JSON.parse(await files.readText(keptNames(id).record)));

export const writeRecord = (
  files: FilesPort,
  record: CaptureRecord,
): Promise<void> =>
  files.writeText(keptNames(record.capture.id).record, JSON.stringify(record));
