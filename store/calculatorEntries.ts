import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {CalculatorId, Entries, Entry} from '../typings/calculator';
import {lensChosen} from './rigs';

const initialState: Partial<Record<CalculatorId, Entries>> = {};

/** What has been typed into each calculator. It is not stored, so each launch starts from the defaults. */
export const calculatorEntriesSlice = createSlice({
  name: 'calculatorEntries',
  initialState,
  reducers: {
    fieldEntered: (
      state,
      {payload}: PayloadAction<{id: CalculatorId; name: string; entry: Entry}>,
    ) => {
      (state[payload.id] ??= {})[payload.name] = payload.entry;
    },
  },
  extraReducers: builder =>
    // Otherwise going back to a lens would bring back the one typed over it.
    builder.addCase(lensChosen, state => {
      for (const entries of Object.values(state)) {
        delete entries.focalMm;
        delete entries.squeeze;
      }
    }),
});

export const {fieldEntered} = calculatorEntriesSlice.actions;
