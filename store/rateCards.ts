import {createSlice} from '@reduxjs/toolkit';
import {array, number, string, type} from 'superstruct';
import type {RateCard} from '../typings/rateCard';
import {listReducers} from './listReducers';

const initialState: {items: RateCard[]} = {items: []};
const list = listReducers<RateCard>();

export const rateCardsShape = type({
  items: array(
    type({
      id: string(),
      role: string(),
      dayRate: number(),
      currency: string(),
      otMultiplier: number(),
    }),
  ),
});

export const rateCardsSlice = createSlice({
  name: 'rateCards',
  initialState,
  reducers: {
    rateCardSaved: list.save,
    rateCardRemoved: list.remove,
    rateCardRestored: list.restore,
  },
});

export const {rateCardSaved, rateCardRemoved, rateCardRestored} =
  rateCardsSlice.actions;
