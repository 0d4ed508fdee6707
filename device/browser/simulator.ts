import {observable} from '../../core/observable';

/** What the preview's controls and link parameters set, and the browser's ports follow. */
export interface Simulation {
  feed: 'stage' | 'webcam';
  phone: 'single' | 'triple';
  /** How far out the stage phone's reported angles are, as a percentage of their tangents. */
  misreportPct: number;
  /** Degrees across the webcam stream's long side, when they are known. */
  feedAngle: number | null;
  /** While true, the camera follows no change of zoom or lens. */
  cameraStalled: boolean;
  /** `handheld` sways about the attitude below, and reports it 60 times a second. */
  motion: 'steady' | 'handheld' | 'none';
  roll: number;
  tilt: number;
  heading: number | null;
  online: boolean;
}

export const simulator = observable<Simulation>({
  feed: 'stage',
  phone: 'triple',
  misreportPct: 0,
  feedAngle: null,
  cameraStalled: false,
  motion: 'steady',
  roll: 0,
  tilt: 0,
  heading: 212,
  online: true,
});

export const simulate = (change: Partial<Simulation>): void =>
  simulator.set({...simulator.get(), ...change});
