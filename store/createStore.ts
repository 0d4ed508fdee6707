import {
  configureStore,
  type Reducer,
  type UnknownAction,
} from '@reduxjs/toolkit';
import {persistReducer, persistStore} from 'redux-persist';
import type {Device} from '../device/ports/device';
import {calculatorEntriesSlice} from './calculatorEntries';
import {calibrationsShape, calibrationsSlice} from './calibrations';
import {capturesShape, capturesSlice} from './captures';
import {entitlementSlice} from './entitlement';
import {finderShape, finderSlice} from './finder';
import {gearListsShape, gearListsSlice} from './gearLists';
import {guardStorage} from './guardedStorage';
import {locationsShape, locationsSlice} from './locations';
import {logShape, logSlice} from './log';
import {MIGRATIONS} from './migrations';
import {noticeSlice} from './notice';
import {rateCardsShape, rateCardsSlice} from './rateCards';
import {rigsShape, rigsSlice} from './rigs';
import type {StoredShape} from './salvage';
import {settingsShape, settingsSlice} from './settings';
import {slateShape, slateSlice} from './slate';
import {
  storageHealthSlice,
  troubleFound,
  writeRecovered,
} from './storageHealth';
import {sunShape, sunSlice} from './sun';

/** `loaded` settles once every stored slice has been read. */
export const createToolkitStore = (device: Device) => {
  const announce = (action: UnknownAction): void => {
    store.dispatch(action);
  };

  const stored = <State>(
    slice: {name: string; reducer: Reducer<State>},
    shape: StoredShape,
  ): Reducer<State> => {
    const {name} = slice;
    const config = {
      key: name,
      keyPrefix: 'toolkit.',
      whitelist: Object.keys(shape.schema),
      // A timeout would count a slow read as an empty one.
      timeout: 0,
      serialize: false,
      deserialize: false,
      storage: guardStorage({
        ...device,
        shape,
        migrations: MIGRATIONS[name] ?? [],
        report: trouble =>
          announce(
            trouble
              ? troubleFound({slice: name, trouble})
              : writeRecovered(name),
          ),
      }),
    };
    return persistReducer(config, slice.reducer) as unknown as Reducer<State>;
  };

  const reducer = {
    settings: stored(settingsSlice, settingsShape),
    rigs: stored(rigsSlice, rigsShape),
    finder: stored(finderSlice, finderShape),
    calibrations: stored(calibrationsSlice, calibrationsShape),
    captures: stored(capturesSlice, capturesShape),
    log: stored(logSlice, logShape),
    slate: stored(slateSlice, slateShape),
    gearLists: stored(gearListsSlice, gearListsShape),
    rateCards: stored(rateCardsSlice, rateCardsShape),
    locations: stored(locationsSlice, locationsShape),
    sun: stored(sunSlice, sunShape),
    calculatorEntries: calculatorEntriesSlice.reducer,
    entitlement: entitlementSlice.reducer,
    notice: noticeSlice.reducer,
    storageHealth: storageHealthSlice.reducer,
  };
  const store = configureStore({
    reducer,
    middleware: defaults =>
      // Both checks walk the whole state on every action, which a long log cannot afford.
      defaults({
        thunk: {extraArgument: device},
        serializableCheck: false,
        immutableCheck: false,
      }),
  });

  let markLoaded = (): void => {};
  const loaded = new Promise<void>(resolve => {
    markLoaded = resolve;
  });
  const persistor = persistStore(store, null, markLoaded);
  return {store, loaded, flush: (): Promise<unknown> => persistor.flush()};
};

export type ToolkitStore = ReturnType<typeof createToolkitStore>['store'];
export type ToolkitState = ReturnType<ToolkitStore['getState']>;
