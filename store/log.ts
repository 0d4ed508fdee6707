import {createSlice} from '@reduxjs/toolkit';
import {array, define, type} from 'superstruct';
import {TIMECODE_RATES} from '../core/timecode/rates';
import type {Take} from '../typings/log';
import {listReducers} from './listReducers';

/** Oldest first. */
const initialState: {items: Take[]} = {items: []};
const list = listReducers<Take>();

type Check = (value: unknown) => boolean;

const isText: Check = value => typeof value === 'string';

const CHECKS: Record<keyof Take, Check> = {
  id: isText,
  scene: isText,
  take: Number.isFinite,
  roll: isText,
  cameraLabel: isText,
  focalMm: value => value === null || Number.isFinite(value),
  squeeze: Number.isFinite,
  fps: Number.isFinite,
  timecodeRate: value => TIMECODE_RATES.some(({id}) => id === value),
  tcIn: isText,
  tcOut: isText,
  note: isText,
  circled: value => typeof value === 'boolean',
  loggedOn: isText,
};
const FIELDS = Object.keys(CHECKS) as (keyof Take)[];

// The log is read at launch, and a struct for each field would hold that up by seconds.
const storedTake = define<Take>('take', value =>
  FIELDS.every(field => CHECKS[field]((value as Take | null)?.[field])),
);

export const logShape = type({items: array(storedTake)});

export const logSlice = createSlice({
  name: 'log',
  initialState,
  reducers: {
    takeSaved: list.save,
    takeRemoved: list.remove,
    takeRestored: list.restore,
    logCleared: state => {
      state.items = [];
    },
  },
});

export const {takeSaved, takeRemoved, takeRestored, logCleared} =
  logSlice.actions;
