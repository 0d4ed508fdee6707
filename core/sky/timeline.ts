import type {Span} from '../../typings/sky';
import {lightSpells, type SunDay} from './sun';

const LISTED = ['golden', 'blue', 'civil', 'nautical', 'astronomical'] as const;

export type TimelineEntry =
  | {kind: 'sunrise' | 'sunset' | 'noon'; start: number; end?: undefined}
  | ({kind: (typeof LISTED)[number]} & Span);

/** The day's events and spells of light, in the order that they begin. */
export const timelineOf = (sun: SunDay, span: Span): TimelineEntry[] => {
  const entries: TimelineEntry[] = [
    ...sun.risesAndSets.map(({at, rising}) => ({
      kind: rising ? ('sunrise' as const) : ('sunset' as const),
      start: at,
    })),
    ...sun.noons.map(start => ({kind: 'noon' as const, start})),
    ...LISTED.flatMap(kind =>
      lightSpells(sun, kind, span).map(spell => ({kind, ...spell})),
    ),
  ];
  return entries.sort(
    (a, b) => a.start - b.start || (a.end ?? 0) - (b.end ?? 0),
  );
};
