import fc from 'fast-check';
import {readNumber} from '../../core/input/readNumber';
import {
  ASPECT_RATIO,
  DISTANCE,
  FOCAL_LENGTH,
  FRAME_RATE,
  GATE_SIDE,
  SQUEEZE,
} from '../../core/input/rules';

const RULES = {
  focal: FOCAL_LENGTH,
  squeeze: SQUEEZE,
  gate: GATE_SIDE,
  ratio: ASPECT_RATIO,
  distance: DISTANCE,
  rate: FRAME_RATE,
  stop: {kind: 'stop', min: 0.5, max: 64},
  seconds: {kind: 'plain', min: 0.0001, max: 60, unit: ['s', 'sec']},
  latitude: {kind: 'plain', min: -90, max: 90, unit: ['°']},
  kelvin: {kind: 'plain', min: 1, max: 1e7, unit: ['K']},
  count: {kind: 'plain', min: 1, max: 999, whole: true},
};
const POINT = {decimalMark: '.', units: 'metric'};
const COMMA = {decimalMark: ',', units: 'metric'};
const FEET = {decimalMark: '.', units: 'imperial'};

test.each([
  ['stop', ['2.8', '2,8', 'T2.8', 't 2,8', 'f/2.8', 'ƒ2.8', ' 2.8\n'], 2.8],
  [
    'focal',
    [
      '50',
      '50mm',
      '50 MM',
      '50.',
      '050',
      '+50',
      '５０',
      '٥٠',
      '۵۰',
      '\u200e50\u00a0mm',
    ],
    50,
  ],
  ['focal', ['12.5', '12,5', '12½', '12 1/2', '١٢٫٥'], 12.5],
  ['squeeze', ['1.33x', '1,33 ×', 'x1.33'], 1.33],
  ['gate', ['24.892', '24,892'], 24.892],
  ['seconds', ['1/48', '1 / 48 s', '1⁄48sec'], 1 / 48],
  ['ratio', ['2.39', '2.39:1', '2,39 : 1'], 2.39],
  ['ratio', ['16:9', '16/9', '16x9', '16×9'], 16 / 9],
  ['latitude', ['-33.9', '−33.9', '–33,9°', '- 33.9º'], -33.9],
  ['rate', ['23.976', '23,976', '23.976p', '23.976 FPS'], 23.976],
  ['rate', ['24000/1001'], 24000 / 1001],
  ['kelvin', ['5600', '5600K', '5600 k', '5 600', '5\u202f600'], 5600],
  ['kelvin', ['1,234.5', '1.234,5', '1 234,5'], 1234.5],
  ['kelvin', ['1,000,000', '1.000.000'], 1e6],
  [
    'distance',
    ['2.8', '2,8 m', '280cm', '2800 mm', '2.8 metres', '280 centimeters'],
    2.8,
  ],
  [
    'distance',
    [
      '9\'6"',
      '9’6”',
      '9′ 6″',
      "9'6",
      "9'6''",
      '9\'-6"',
      '9ft 6in',
      '9 feet 6 inches',
      '9.5 ft',
      '114"',
    ],
    2.8956,
  ],
  ['distance', ['9\'6½"', '9\' 6 1/2"'], 2.9083],
])(
  'as a %s, %j all read the same in either locale',
  (rule, spellings, value) => {
    for (const habits of [POINT, COMMA]) {
      expect(
        spellings.map(text => readNumber(text, RULES[rule], habits)),
      ).toEqual(spellings.map(() => ({value: expect.closeTo(value, 9)})));
    }
  },
);

test('1,000 and 1.000 follow the locale', () => {
  const read = habits =>
    ['1,000', '1.000'].map(
      text => readNumber(text, FOCAL_LENGTH, habits).value,
    );
  expect(read(POINT)).toEqual([1000, 1]);
  expect(read(COMMA)).toEqual([1, 1000]);
});

test('a bare distance follows the units setting, and a marked one does not', () => {
  expect(readNumber('10', DISTANCE, FEET)).toEqual({value: 3.048});
  expect(readNumber('10 m', DISTANCE, FEET)).toEqual({value: 10});
  expect(readNumber("10'", DISTANCE, POINT)).toEqual({value: 3.048});
});

test.each([
  [
    'focal',
    [
      'fifty',
      'about 50',
      '50 75',
      '5..0',
      '1,2,3',
      '5e1',
      '0x32',
      '10²',
      'Infinity',
      'NaN',
      '--5',
      '50-',
      '(50)',
      '50 cm',
      '1/0',
      '.',
      'mm',
    ],
  ],
  ['ratio', ['16:9:1', '16:', '4:0']],
  ['distance', ['3 yards', "9'6'", '"', '3 m 4']],
  ['stop', ['T', 'T2.8/4']],
])('as a %s, none of %j is guessed at', (rule, spellings) => {
  expect(spellings.map(text => readNumber(text, RULES[rule], POINT))).toEqual(
    spellings.map(text => ({problem: 'unreadable', text})),
  );
});

test('each other fault has its own cause', () => {
  expect(readNumber(' \u00a0', FOCAL_LENGTH, POINT)).toEqual({
    problem: 'empty',
  });
  expect(readNumber('2.5', RULES.count, POINT)).toEqual({
    problem: 'notWhole',
    value: 2.5,
  });
  for (const value of [0, -50, 0.99, 2000.01]) {
    expect(readNumber(String(value), FOCAL_LENGTH, POINT)).toEqual({
      problem: 'outOfRange',
      value,
    });
  }
  expect(readNumber('9'.repeat(1e6), FOCAL_LENGTH, POINT).text).toHaveLength(
    40,
  );
});

test('a number reads back as any locale prints it', () => {
  const locale = fc.constantFrom(
    ['en-GB', POINT],
    ['de-DE', COMMA],
    ['fr-FR', COMMA],
  );
  fc.assert(
    fc.property(
      fc.integer({min: 1000, max: 2e9}),
      locale,
      (thousandths, [name, habits]) => {
        const value = thousandths / 1000;
        expect(
          readNumber(value.toLocaleString(name), RULES.kelvin, habits),
        ).toEqual({value});
      },
    ),
  );
});

test('any text gives a value inside the rule, or a cause', () => {
  const typing = fc.stringOf(fc.constantFrom(...'0123456789.,:/-\'" xmft½'));
  fc.assert(
    fc.property(
      fc.oneof(typing, fc.fullUnicodeString()),
      fc.constantFrom(...Object.values(RULES)),
      fc.constantFrom(POINT, COMMA, FEET),
      (text, rule, habits) => {
        const {problem, value} = readNumber(text, rule, habits);
        expect(!!problem || (value >= rule.min && value <= rule.max)).toBe(
          true,
        );
      },
    ),
    {numRuns: 3000},
  );
});
