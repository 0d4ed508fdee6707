import {createSlice} from '@reduxjs/toolkit';
import {type} from 'superstruct';

export const sunShape = type({});

export const sunSlice = createSlice({
  name: 'sun',
  initialState: {},
  reducers: {},
});
