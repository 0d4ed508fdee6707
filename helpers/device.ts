import {createContext, useContext} from 'react';
import type {Device} from '../device/ports/device';

export const DeviceContext = createContext<Device | null>(null);

export const useDevice = (): Device => useContext(DeviceContext) as Device;
