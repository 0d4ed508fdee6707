import {createSlice} from '@reduxjs/toolkit';
import {type} from 'superstruct';

export const gearListsShape = type({});

export const gearListsSlice = createSlice({
  name: 'gearLists',
  initialState: {},
  reducers: {},
});
