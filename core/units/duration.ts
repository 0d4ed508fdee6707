import {trimDecimals} from './decimals';

/** "4.17 s", "1 min 30 s" or "26 h 40 min". Reads back through `readDuration`. */
export const formatDuration = (seconds: number): string => {
  const places = seconds < 1 ? 3 : seconds < 3600 ? 2 : 0;
  const total = Number(seconds.toFixed(places));
  const parts: [number, string][] = [
    [Math.floor(total / 3600), 'h'],
    [Math.floor(total / 60) % 60, 'min'],
    [Number(trimDecimals(total % 60, places)), 's'],
  ];
  return (
    parts
      .filter(([count]) => count)
      .map(part => part.join(' '))
      .join(' ') || '< 0.001 s'
  );
};

/** "00:59:59.996". Hours run past 24. */
export const formatStopwatch = (seconds: number): string => {
  const ms = Math.round(seconds * 1000);
  const clock = [ms / 3600000, (ms / 60000) % 60, (ms / 1000) % 60]
    .map(part => String(Math.floor(part)).padStart(2, '0'))
    .join(':');
  return `${clock}.${String(ms % 1000).padStart(3, '0')}`;
};
