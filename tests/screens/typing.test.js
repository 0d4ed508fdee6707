import fc from 'fast-check';
import {
  ASPECT_RATIO,
  DISTANCE,
  FOCAL_LENGTH,
  FRAME_RATE,
  GATE_SIDE,
  SQUEEZE,
} from '../../core/input/rules';
import {numberReader} from '../../helpers/typing';

const LATITUDE = {kind: 'plain', min: -90, max: 90, unit: ['°']};
const HEIGHT = {kind: 'distance', min: -100, max: 100};
const RULES = [
  FOCAL_LENGTH,
  SQUEEZE,
  GATE_SIDE,
  ASPECT_RATIO,
  DISTANCE,
  FRAME_RATE,
  LATITUDE,
  HEIGHT,
];

describe.each([
  ['.', 'metric'],
  [',', 'metric'],
  ['.', 'imperial'],
  [',', 'imperial'],
])('with "%s" and %s units', (decimalMark, units) => {
  const numbers = numberReader({decimalMark, units});

  test.each(RULES)('a field’s text reads back as its value: %j', rule => {
    // Half of the tenth of an inch that a distance is written to.
    const rounding = rule.kind === 'distance' ? 0.00128 : 1e-9;
    const value = fc.oneof(
      fc
        .integer({min: rule.min * 1000, max: rule.max * 1000})
        .map(n => n / 1000),
      fc.constantFrom(rule.min, rule.max, 1.125),
    );
    fc.assert(
      fc.property(value, given => {
        const read = numbers.valueOf(numbers.toText(given, rule), rule);
        expect(Math.abs(read - given)).toBeLessThan(rounding);
      }),
    );
  });
});

test('a refusal names its cause in the user’s own units', async () => {
  const refusal = (text, rule, units = 'metric') =>
    numberReader({decimalMark: '.', units})
      .schema(rule)
      .validate(text)
      .catch(error => error.message);
  expect(await refusal('2500', FOCAL_LENGTH)).toBe(
    '2500 mm is outside 1 mm to 2000 mm.',
  );
  expect(await refusal('400', HEIGHT, 'imperial')).toBe(
    '400′0″ is outside -328′1″ to 328′1″.',
  );
  expect(await refusal('', SQUEEZE)).toBe('Enter a number.');
  expect(await refusal('${path} {x}', ASPECT_RATIO)).toBe(
    '“${path} {x}” is not a number that can be read. Try 2.39 or 16:9.',
  );
});
