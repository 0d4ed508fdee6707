import {createSlice} from '@reduxjs/toolkit';
import {type} from 'superstruct';

export const logShape = type({});

export const logSlice = createSlice({
  name: 'log',
  initialState: {},
  reducers: {},
});
