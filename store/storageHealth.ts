import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export type StorageTrouble =
  /** The read failed, so nothing is written until the next launch. */
  | 'unread'
  /** Written by a later release, so left alone. */
  | 'newer'
  /** Some or all was unreadable, and the stored text was set aside first. */
  | 'damaged'
  /** The last write failed. */
  | 'unsaved';

interface StorageHealthState {
  /** By the name of the stored slice. */
  troubles: Record<string, StorageTrouble>;
  acknowledged: boolean;
}

const initialState: StorageHealthState = {troubles: {}, acknowledged: false};

export const storageHealthSlice = createSlice({
  name: 'storageHealth',
  initialState,
  reducers: {
    troubleFound: (
      state,
      {payload}: PayloadAction<{slice: string; trouble: StorageTrouble}>,
    ) => {
      if (state.troubles[payload.slice] !== payload.trouble) {
        state.troubles[payload.slice] = payload.trouble;
        state.acknowledged = false;
      }
    },
    writeRecovered: (state, {payload}: PayloadAction<string>) => {
      delete state.troubles[payload];
    },
    troublesAcknowledged: state => {
      state.acknowledged = true;
    },
  },
});

export const {troubleFound, writeRecovered, troublesAcknowledged} =
  storageHealthSlice.actions;
