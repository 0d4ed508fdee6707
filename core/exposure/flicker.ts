import {shutterDegrees} from './shutter';

const RIPPLE_ALLOWED = 0.005;
/** Lets 33.333 fps stand for 100/3, while 23.976 stays apart from 24. */
const RATE_TOLERANCE = 5e-5;
const MOST_ANGLES = 12;
const SLOWEST_LISTED_FPS = 10;

export interface Flicker {
  /** `steady`: frames match one another, though each catches part of a pulse. */
  verdict: 'safe' | 'steady' | 'flicker';
  /** The share of the lamp's pulsing that the exposure fails to average out. */
  ripple: number;
  /** Whether the frames slide against the pulses. */
  drifts: boolean;
}

// A lamp pulses twice in each cycle of the mains.
const pulsesPerSecond = (mainsHz: number) => 2 * mainsHz;

const inStep = (fps: number, mainsHz: number): boolean => {
  const pulses = pulsesPerSecond(mainsHz) / fps;
  return Math.abs(pulses - Math.round(pulses)) < pulses * RATE_TOLERANCE;
};

export const judgeFlicker = (
  seconds: number,
  fps: number,
  mainsHz: number,
): Flicker => {
  const phase = Math.PI * pulsesPerSecond(mainsHz) * seconds;
  const ripple = Math.abs(Math.sin(phase) / phase);
  const drifts = !inStep(fps, mainsHz);
  const unsafe = drifts ? 'flicker' : 'steady';
  return {verdict: ripple <= RIPPLE_ALLOWED ? 'safe' : unsafe, ripple, drifts};
};

/** Shutters that span whole pulses. A slow rate has hundreds, so it gets those around `near` seconds. */
export const safeShutters = (
  fps: number,
  mainsHz: number,
  near: number,
): {seconds: number; degrees: number}[] => {
  const pulses = pulsesPerSecond(mainsHz);
  const fitting = Math.floor((pulses / fps) * (1 + RATE_TOLERANCE));
  const length = Math.min(fitting, MOST_ANGLES);
  const centred = Math.round(near * pulses) - MOST_ANGLES / 2;
  const passed = Math.max(0, Math.min(centred, fitting - length));
  return Array.from({length}, (_, index) => {
    const seconds = (passed + index + 1) / pulses;
    return {seconds, degrees: Math.min(360, shutterDegrees(seconds, fps))};
  });
};

/** The whole frame rates that keep step with the mains. */
export const steadyRates = (mainsHz: number): number[] =>
  Array.from(
    {length: pulsesPerSecond(mainsHz)},
    (_, index) => index + 1,
  ).filter(fps => fps >= SLOWEST_LISTED_FPS && inStep(fps, mainsHz));
