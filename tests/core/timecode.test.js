import fc from 'fast-check';
import {
  TIMECODE_RATES,
  timecodeRate,
  timecodeRateAt,
} from '../../core/timecode/rates';
import {readTimecode} from '../../core/timecode/readTimecode';
import {
  formatTimecode,
  framesAtTimeOfDay,
  framesInDay,
  realSeconds,
} from '../../core/timecode/timecode';

const DF = timecodeRate('29.97 DF');
const add = (label, frames, id) => {
  const rate = timecodeRate(id);
  return formatTimecode(readTimecode(label, rate).frames + frames, rate);
};

test.each([
  ['00:00:59;29', 1, '29.97 DF', '00:01:00;02'],
  ['00:09:59;29', 1, '29.97 DF', '00:10:00;00'],
  ['00:00:59:29', 1, '29.97 NDF', '00:01:00:00'],
  ['00:00:59;59', 1, '59.94 DF', '00:01:00;04'],
  ['23:59:59:23', 1, '23.976', '00:00:00:00'],
  ['23:59:59;29', 1, '29.97 DF', '00:00:00;00'],
  ['00:00:00;00', -1, '59.94 DF', '23:59:59;59'],
  ['00:00:00:00', -1, '59.94 NDF', '23:59:59:59'],
])('%s and %d frames at %s is %s', (label, frames, id, expected) => {
  expect(add(label, frames, id)).toBe(expected);
});

test('an hour of drop-frame is 107,892 frames, 3.6 ms short of real time', () => {
  expect(readTimecode('01:00:00;00', DF)).toEqual({frames: 107892});
  expect(realSeconds(107892, DF)).toBeCloseTo(3599.9964, 6);
  expect(realSeconds(86400, timecodeRate('23.976'))).toBeCloseTo(3603.6, 6);
});

test.each([
  '01:02:03;04',
  '1:2:3:4',
  '01.02.03.04',
  '01,02,03,04',
  '01 02 03 04',
  ' 01 : 02 : 03 ; 04\n',
  '０１：０２：０３：０４',
  '01020304',
  '1020304',
])('reads %j', typed => {
  expect(formatTimecode(readTimecode(typed, DF).frames, DF)).toBe(
    '01:02:03;04',
  );
});

test.each([
  [' ', {problem: 'empty'}],
  ['01:00:00', {problem: 'malformed'}],
  ['1000', {problem: 'malformed'}],
  ['-01:00:00:00', {problem: 'malformed'}],
  ['01:00:00:000', {problem: 'malformed'}],
  ['24:00:00:00', {problem: 'tooHigh', part: 'hours', max: 23}],
  ['00:60:00:00', {problem: 'tooHigh', part: 'minutes', max: 59}],
  ['00:00:00:30', {problem: 'tooHigh', part: 'frames', max: 29}],
  ['00:01:00;01', {problem: 'skipped', firstFrame: 2}],
])('refuses %j', (typed, problem) => {
  expect(readTimecode(typed, DF)).toEqual(problem);
});

test('finds the rate for a frame rate as people round it', () => {
  expect(timecodeRateAt(23.98).id).toBe('23.976');
  expect(timecodeRateAt(29.97).id).toBe('29.97 NDF');
  expect(timecodeRateAt(59.94, true).id).toBe('59.94 DF');
  expect(timecodeRateAt(25, true).id).toBe('25');
  expect(timecodeRateAt(48)).toBeUndefined();
});

test.each([
  [(13 * 3600 + 5 * 60 + 9) * 1000 + 500, '23.976', '13:05:09:12'],
  [86399999, '60', '23:59:59:59'],
  [60000, '29.97 DF', '00:01:00;02'],
  [600000, '29.97 DF', '00:10:00;00'],
])('%d ms after midnight at %s reads %s', (ms, id, expected) => {
  const rate = timecodeRate(id);
  expect(formatTimecode(framesAtTimeOfDay(ms, rate), rate)).toBe(expected);
});

describe.each(TIMECODE_RATES)('at $id', rate => {
  const anyFrame = fc.integer({min: 0, max: framesInDay(rate) - 1});

  test('frames survive a round trip through their label', () => {
    fc.assert(
      fc.property(anyFrame, frames => {
        expect(readTimecode(formatTimecode(frames, rate), rate)).toEqual({
          frames,
        });
      }),
      {numRuns: 500},
    );
  });

  test('eleven minutes of labels match a count made one by one', () => {
    const two = number => String(number).padStart(2, '0');
    const counted = [];
    for (let second = 0; second < 660; second++) {
      const skips =
        rate.id.includes(' DF') && second % 60 === 0 && second % 600;
      for (let frame = skips ? rate.base / 15 : 0; frame < rate.base; frame++) {
        counted.push(
          `00${two(Math.floor(second / 60))}${two(second % 60)}${two(frame)}`,
        );
      }
    }
    expect(
      counted.map((_, frames) =>
        formatTimecode(frames, rate).replace(/\D/g, ''),
      ),
    ).toEqual(counted);
  });
});
