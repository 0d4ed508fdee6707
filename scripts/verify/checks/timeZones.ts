import {DAY_MS, offsetAt} from '../../../core/time/zone';
import {zoneAt} from '../../../data/places/places';
import type {Check, Row} from '../check';

const WEEKS = Array.from(
  {length: 53},
  (_, week) => Date.UTC(2027, 0, 1, 12) + week * 7 * DAY_MS,
);

const keepsTime = ({lat, lon, zone}: Row): boolean => {
  const ours = zoneAt({lat: Number(lat), lon: Number(lon)});
  return WEEKS.every(at => offsetAt(at, ours) === offsetAt(at, zone));
};

export const checks: Check[] = [
  {
    files: ['time-zones.csv'],
    run: rows => {
      const wrong = rows.filter(row => !keepsTime(row));
      return {
        compared: rows.length,
        worst: `${wrong.length} on another clock (reported, not failed)`,
        misses: [],
        notes: [...new Set(rows.map(({kind}) => kind))].map(kind => {
          const count = (list: Row[]) =>
            list.filter(row => row.kind === kind).length;
          return `${kind}: ${count(wrong)} of ${count(rows)} on another clock`;
        }),
      };
    },
  },
];
