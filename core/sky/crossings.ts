import type {Crossing, Span} from '../../typings/sky';

type Curve = (at: number) => number;

const STEP_MS = 3600000;
const PRECISION_MS = 1000;

/** The instant at which a curve that crosses `level` between the two bounds does so. */
export const solve = (
  curve: Curve,
  level: number,
  {start, end}: Span,
): number => {
  const startsBelow = curve(start) < level;
  let early = start;
  let late = end;
  while (late - early > PRECISION_MS) {
    const middle = (early + late) / 2;
    if (curve(middle) < level === startsBelow) {
      early = middle;
    } else {
      late = middle;
    }
  }
  return Math.floor((early + late) / 2);
};

/** Instants between which the curve only climbs or only falls: each hour, and each turn. */
const monotoneBreaks = (curve: Curve, {start, end}: Span): number[] => {
  const slope: Curve = at => curve(at + PRECISION_MS) - curve(at);
  const breaks = [start];
  let falling = slope(start) < 0;
  for (let from = start; from < end; from += STEP_MS) {
    const to = Math.min(from + STEP_MS, end);
    if (slope(to) < 0 !== falling) {
      falling = !falling;
      breaks.push(solve(slope, 0, {start: from, end: to}));
    }
    breaks.push(to);
  }
  return breaks;
};

/** Every crossing of every level, in order. Splitting at the turns finds those that only graze. */
export const findCrossings = (
  curve: Curve,
  levels: readonly number[],
  span: Span,
): Crossing[] => {
  const breaks = monotoneBreaks(curve, span);
  const heights = breaks.map(curve);
  const crossings: Crossing[] = [];
  for (const level of levels) {
    for (let index = 1; index < breaks.length; index++) {
      const rising = heights[index - 1] < level;
      if (rising !== heights[index] < level) {
        const between = {start: breaks[index - 1], end: breaks[index]};
        crossings.push({at: solve(curve, level, between), level, rising});
      }
    }
  }
  return crossings.sort((a, b) => a.at - b.at);
};
