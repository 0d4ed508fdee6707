import type {Device} from '../device/ports/device';
import type {ToolkitStore} from '../store/createStore';
import {rereadEntitlement} from '../store/entitlement';

/** Settles once the first reading is in the store. */
export const followEntitlement = (
  store: ToolkitStore,
  _device: Device,
): Promise<void> => store.dispatch(rereadEntitlement());
