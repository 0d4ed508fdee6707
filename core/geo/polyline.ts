import type {Point} from '../../typings/geometry';

/** SVG path data through the points. A null lifts the pen. */
export const polyline = (points: (Point | null)[]): string =>
  points
    .map((point, index) =>
      point
        ? `${points[index - 1] ? 'L' : 'M'}${point.x.toFixed(
            1,
          )} ${point.y.toFixed(1)}`
        : '',
    )
    .join('');
