import {createSlice} from '@reduxjs/toolkit';
import {type} from 'superstruct';

export const locationsShape = type({});

export const locationsSlice = createSlice({
  name: 'locations',
  initialState: {},
  reducers: {},
});
