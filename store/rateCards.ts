import {createSlice} from '@reduxjs/toolkit';
import {type} from 'superstruct';

export const rateCardsShape = type({});

export const rateCardsSlice = createSlice({
  name: 'rateCards',
  initialState: {},
  reducers: {},
});
