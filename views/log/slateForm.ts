import {object, type AnyObjectSchema} from 'yup';
import {FOCAL_LENGTH, FRAME_RATE, SQUEEZE} from '../../core/input/rules';
import {LIMITS} from '../../core/limits';
import {TAKE_NUMBER} from '../../core/log/slate';
import {textSchema, type NumberReader} from '../../helpers/typing';
import type {Slate} from '../../typings/log';

export type TypedSlate = Record<keyof Slate, string>;

export const slateSchema = (numbers: NumberReader): AnyObjectSchema =>
  object({
    scene: textSchema(LIMITS.nameLength),
    take: numbers.schema(TAKE_NUMBER),
    roll: textSchema(LIMITS.nameLength, {optional: true}),
    cameraLabel: textSchema(LIMITS.nameLength, {optional: true}),
    focalMm: numbers.schema(FOCAL_LENGTH, {optional: true}),
    squeeze: numbers.schema(SQUEEZE, {optional: true}),
    fps: numbers.schema(FRAME_RATE),
  });

export const typeSlate = (slate: Slate, numbers: NumberReader): TypedSlate => ({
  scene: slate.scene,
  take: numbers.toText(slate.take, TAKE_NUMBER),
  roll: slate.roll,
  cameraLabel: slate.cameraLabel,
  focalMm:
    slate.focalMm === null ? '' : numbers.toText(slate.focalMm, FOCAL_LENGTH),
  squeeze: numbers.toText(slate.squeeze, SQUEEZE),
  fps: numbers.toText(slate.fps, FRAME_RATE),
  timecodeRate: slate.timecodeRate,
});

/** For values that have passed `slateSchema`. */
export const readSlate = (typed: TypedSlate, numbers: NumberReader): Slate => {
  const focal = numbers.read(typed.focalMm, FOCAL_LENGTH);
  const squeeze = numbers.read(typed.squeeze, SQUEEZE);
  return {
    scene: typed.scene.trim(),
    take: numbers.valueOf(typed.take, TAKE_NUMBER),
    roll: typed.roll.trim(),
    cameraLabel: typed.cameraLabel.trim(),
    focalMm: focal.problem ? null : focal.value,
    squeeze: squeeze.problem ? 1 : squeeze.value,
    fps: numbers.valueOf(typed.fps, FRAME_RATE),
    timecodeRate: typed.timecodeRate,
  };
};
