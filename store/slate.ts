import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {enums, nullable, number, string, type} from 'superstruct';
import {TIMECODE_RATES} from '../core/timecode/rates';
import type {LoggedLens, Slate} from '../typings/log';

/** A null camera or lens follows the active rig. */
interface SlateState extends Omit<Slate, 'cameraLabel' | keyof LoggedLens> {
  cameraLabel: string | null;
  lens: LoggedLens | null;
}

const initialState: SlateState = {
  scene: '1',
  take: 1,
  roll: 'A001',
  cameraLabel: null,
  lens: null,
  fps: 24,
  timecodeRate: '24',
};

export const slateShape = type({
  scene: string(),
  take: number(),
  roll: string(),
  cameraLabel: nullable(string()),
  lens: nullable(type({focalMm: nullable(number()), squeeze: number()})),
  fps: number(),
  timecodeRate: enums(TIMECODE_RATES.map(({id}) => id)),
});

/** Apart from the log, since a slice is written whole and a log can be long. */
export const slateSlice = createSlice({
  name: 'slate',
  initialState,
  reducers: {
    slateChanged: (state, {payload}: PayloadAction<Partial<SlateState>>) => {
      Object.assign(state, payload);
    },
  },
});

export const {slateChanged} = slateSlice.actions;
