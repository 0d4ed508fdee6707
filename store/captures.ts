import {createSlice} from '@reduxjs/toolkit';
import {type} from 'superstruct';

export const capturesShape = type({});

export const capturesSlice = createSlice({
  name: 'captures',
  initialState: {},
  reducers: {},
});
