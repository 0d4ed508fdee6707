import {observable} from '../local/observable';

/** What the preview's controls and link parameters set, and the browser's ports follow. */
export interface Simulation {
  feed: 'stage' | 'webcam';
  phone: 'single' | 'triple';
  online: boolean;
}

export const simulator = observable<Simulation>({
  feed: 'stage',
  phone: 'triple',
  online: true,
});
