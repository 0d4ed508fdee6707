import {createSlice} from '@reduxjs/toolkit';
import {
  array,
  boolean,
  enums,
  nullable,
  number,
  string,
  type,
} from 'superstruct';
import {TIMECODE_RATES} from '../core/timecode/rates';
import type {Take} from '../typings/log';
import {listReducers} from './listReducers';

/** Oldest first. */
const initialState: {items: Take[]} = {items: []};
const list = listReducers<Take>();

export const logShape = type({
  items: array(
    type({
      id: string(),
      scene: string(),
      take: number(),
      roll: string(),
      cameraLabel: string(),
      focalMm: nullable(number()),
      squeeze: number(),
      fps: number(),
      timecodeRate: enums(TIMECODE_RATES.map(({id}) => id)),
      tcIn: string(),
      tcOut: string(),
      note: string(),
      circled: boolean(),
      loggedOn: string(),
    }),
  ),
});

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
