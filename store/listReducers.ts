import {original, type PayloadAction} from '@reduxjs/toolkit';

interface Listed {
  id: string;
}

/** An item and where it stood, which is what Undo needs to put it back. */
export interface Placed<Item> {
  item: Item;
  index: number;
}

// Searching the draft would wrap every item of a long list in a proxy.
const itemsOf = <Item>(draft: {items: Item[]}): Item[] =>
  (original<unknown>(draft) as typeof draft).items;

/** Reducers for a slice that keeps its list in `items`. */
export const listReducers = <Item extends Listed>() => {
  type State = {items: Item[]};

  return {
    /** Replaces the item that has the same id, or adds it at the end. */
    save: (state: State, {payload}: PayloadAction<Item>): void => {
      const items = [...itemsOf(state)];
      const index = items.findIndex(({id}) => id === payload.id);
      items[index < 0 ? items.length : index] = payload;
      state.items = items;
    },
    remove: (state: State, {payload}: PayloadAction<string>): void => {
      state.items = itemsOf(state).filter(({id}) => id !== payload);
    },
    restore: (state: State, {payload}: PayloadAction<Placed<Item>>): void => {
      const items = itemsOf(state).filter(({id}) => id !== payload.item.id);
      items.splice(payload.index, 0, payload.item);
      state.items = items;
    },
  };
};
