import {useState} from 'react';
import {MINUTE_MS} from '../../core/time/zone';
import type {PlannedDay} from './usePlannedDay';

export interface Scrub {
  at: number;
  /** Minutes since the day began. */
  minute: number;
  lastMinute: number;
  /** False while the time follows the clock. */
  held: boolean;
  /** Null follows the clock again. */
  moveTo: (minute: number | null) => void;
}

/** A moment in the planned day. It keeps its time of day when the date or place changes. */
export const useScrub = ({day, today, now}: PlannedDay): Scrub => {
  const [held, moveTo] = useState<number | null>(null);
  const lastMinute = Math.ceil((day.end - day.start) / MINUTE_MS) - 1;
  const wanted = held ?? (now - today.start) / MINUTE_MS;
  const minute = Math.max(0, Math.min(lastMinute, wanted));
  return {
    at: day.start + minute * MINUTE_MS,
    minute,
    lastMinute,
    held: held !== null,
    moveTo,
  };
};
