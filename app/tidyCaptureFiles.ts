import type {Device} from '../device/ports/device';
import type {ToolkitStore} from '../store/createStore';

export const tidyCaptureFiles = (
  _store: ToolkitStore,
  _device: Device,
): void => {};
