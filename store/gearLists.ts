import {createSlice} from '@reduxjs/toolkit';
import {array, number, string, type} from 'superstruct';
import type {GearList} from '../typings/gearList';
import {listReducers} from './listReducers';

const initialState: {items: GearList[]} = {items: []};
const list = listReducers<GearList>();

export const gearListsShape = type({
  items: array(
    type({
      id: string(),
      name: string(),
      items: array(type({name: string(), qty: number()})),
    }),
  ),
});

export const gearListsSlice = createSlice({
  name: 'gearLists',
  initialState,
  reducers: {
    gearListSaved: list.save,
    gearListRemoved: list.remove,
    gearListRestored: list.restore,
  },
});

export const {gearListSaved, gearListRemoved, gearListRestored} =
  gearListsSlice.actions;
