import {createLocalBilling, type LocalBilling} from '../local/billing';
import {systemClock} from '../local/clock';
import {createPlaceSearch} from '../local/placeSearch';
import {createMemoryTelemetry} from '../local/telemetry';
import type {CameraPort} from '../ports/camera';
import type {Device} from '../ports/device';
import type {StoragePort} from '../ports/storage';
import {browserFiles} from './files';
import {browserLocation} from './location';
import {browserMap} from './map';
import {browserMedia} from './media';
import {browserMotion} from './motion';
import {
  createNavigator,
  type ReactNavigator,
} from './navigation/createNavigator';
import {browserNetwork} from './network';
import {browserNotifications} from './notifications';
import {browserSystem} from './system';

export interface BrowserDevice extends Device {
  billing: LocalBilling;
  navigation: ReactNavigator;
}

export const createBrowserDevice = (
  storage: StoragePort,
  camera: CameraPort,
): BrowserDevice => ({
  billing: createLocalBilling(storage, systemClock),
  camera,
  clock: systemClock,
  files: browserFiles,
  location: browserLocation,
  map: browserMap,
  media: browserMedia,
  motion: browserMotion,
  navigation: createNavigator(),
  network: browserNetwork,
  notifications: browserNotifications,
  placeSearch: createPlaceSearch(browserNetwork),
  storage,
  system: browserSystem,
  telemetry: createMemoryTelemetry(),
});
