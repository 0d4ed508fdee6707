import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {FREE} from '../core/entitlement';
import type {Entitlement} from '../typings/entitlement';
import type {Thunk} from './thunk';

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: FREE,
  reducers: {
    entitlementRead: (_, {payload}: PayloadAction<Entitlement>) => payload,
  },
});

export const {entitlementRead} = entitlementSlice.actions;

export const rereadEntitlement =
  (): Thunk<Promise<void>> =>
  async (dispatch, _, {billing}) => {
    dispatch(entitlementRead(await billing.currentEntitlement()));
  };
