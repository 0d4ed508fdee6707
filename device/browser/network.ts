import type {NetworkPort} from '../ports/network';
import {simulator} from './simulator';

const EVENTS = ['online', 'offline'];

const isOnline = (): boolean => navigator.onLine && simulator.get().online;

export const browserNetwork: NetworkPort = {
  isOnline: async () => isOnline(),
  watch: listener => {
    const report = () => listener(isOnline());
    const unsubscribe = simulator.subscribe(report);
    EVENTS.forEach(event => window.addEventListener(event, report));
    report();
    return () => {
      unsubscribe();
      EVENTS.forEach(event => window.removeEventListener(event, report));
    };
  },
};
