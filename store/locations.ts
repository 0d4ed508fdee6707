import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {array, boolean, string, type} from 'superstruct';
import type {SavedLocation} from '../typings/place';
import {listReducers} from './listReducers';
import {PLACE_FIELDS} from './placeShape';

export interface AlertSummary {
  count: number;
  /** No alert before this instant is left out. */
  reach: number;
  /** True when the phone's limit cut the week short. */
  full: boolean;
}

interface LocationsState {
  items: SavedLocation[];
  /** What the phone holds. Null while no alerts are wanted. */
  scheduled: AlertSummary | null;
  alertTrouble: 'refused' | 'failed' | null;
}

const initialState: LocationsState = {
  items: [],
  scheduled: null,
  alertTrouble: null,
};

export const locationsShape = type({
  items: array(type({...PLACE_FIELDS, id: string(), alertsOn: boolean()})),
});

const list = listReducers<SavedLocation>();

export const locationsSlice = createSlice({
  name: 'locations',
  initialState,
  reducers: {
    locationSaved: list.save,
    locationRemoved: list.remove,
    locationRestored: list.restore,
    alertsScheduled: (state, {payload}: PayloadAction<AlertSummary | null>) => {
      state.scheduled = payload;
      // A refusal explains why the toggles are off, so it stays until alerts work.
      if (payload || state.alertTrouble === 'failed') {
        state.alertTrouble = null;
      }
    },
    alertsRefused: state => {
      state.items.forEach(location => {
        location.alertsOn = false;
      });
      state.alertTrouble = 'refused';
    },
    alertsFailed: state => {
      state.scheduled = null;
      state.alertTrouble = 'failed';
    },
  },
});

export const {
  locationSaved,
  locationRemoved,
  locationRestored,
  alertsScheduled,
  alertsRefused,
  alertsFailed,
} = locationsSlice.actions;
