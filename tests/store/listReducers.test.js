import {createSlice} from '@reduxjs/toolkit';
import {listReducers} from '../../store/listReducers';

const {reducer, actions} = createSlice({
  name: 'list',
  initialState: {items: []},
  reducers: listReducers(),
});
const [a, b, c] = [{id: 'a'}, {id: 'b'}, {id: 'c'}];
const after = (items, ...steps) => steps.reduce(reducer, {items}).items;

test('saving adds a new item at the end and replaces a known one in place', () => {
  const renamed = {id: 'a', name: 'A'};
  expect(after([a, b], actions.save(c), actions.save(renamed))).toEqual([
    renamed,
    b,
    c,
  ]);
});

test('removing leaves the other items', () => {
  expect(after([a, b, c], actions.remove('b'))).toEqual([a, c]);
});

test('restoring puts an item back where it stood, once', () => {
  const undo = actions.restore({item: b, index: 1});
  expect(after([a, c], undo, undo)).toEqual([a, b, c]);
});

test('restoring into a list that has since shrunk adds at the end', () => {
  expect(after([a], actions.restore({item: c, index: 2}))).toEqual([a, c]);
});
