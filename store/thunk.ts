import type {ThunkAction, UnknownAction} from '@reduxjs/toolkit';
import type {Device} from '../device/ports/device';

/** `State` names only the slices that the thunk reads, so that no slice imports the store. */
export type Thunk<Result = void, State = unknown> = ThunkAction<
  Result,
  State,
  Device,
  UnknownAction
>;
