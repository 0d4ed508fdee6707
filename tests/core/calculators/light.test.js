import fc from 'fast-check';
import {chooseGels} from '../../../core/exposure/gels';
import {GELS} from '../../../data/gels';
import {calculate} from '../../support/calculate';

describe('exposure and ND', () => {
  const rule = {unit: 'Foot-candles', light: '100', ei: 'ISO 100'};
  const reference = {source: 'A reference shot'};

  test.each(['180', '180°', '1/48', '1/48 s'])(
    '100 fc at EI 100 and %s is T2.99',
    shutter => {
      expect(calculate('exposure', {...rule, shutter}).figures).toMatchObject({
        'Set the lens to': 'T2.99',
        'In tenths of a stop': 'T2.8 + 2/10',
      });
    },
  );

  test('a match that lands on a full stop gives the mark on the barrel', () => {
    const {figures} = calculate('exposure', {
      ...reference,
      oldStop: '5.6',
      ei: '3200',
    });
    expect(figures['Set the lens to']).toBe('T11');
  });

  test('an EI with another locale’s thousands mark is not taken as a fraction', () => {
    expect(calculate('exposure', {ei: 'ISO 1.600'}).errors.ei).toMatch(
      /whole number/,
    );
  });

  test('says so in place of a negative ND', () => {
    expect(
      calculate('exposure', {...rule, wanted: '5.6'}).figures,
    ).toMatchObject({
      'Total ND for T5.6': 'Not enough light',
      'At T5.6 with no ND': '−1.8 stops',
    });
  });

  test.each([
    [{oldStop: '22', wanted: '2.8'}, 'T22', '1.8'],
    [{oldStop: '11', ei: '1600'}, 'T16', '1.5'],
    [{oldStop: '5.6', fps: '96'}, 'T2.8', '0'],
    [
      {oldStop: '5.6', fps: '96', oldShutter: '1/96', shutter: '1/96'},
      'T5.6',
      '0.6',
    ],
    [{oldNd: 'ND .9', shutter: '90'}, 'T5.6', '0.6'],
    [{oldStop: '8', nd: '0.6'}, 'T4', '0.9'],
  ])('matching %j needs %s, or ND %s at T2.8', (typed, mark, nd) => {
    expect(
      calculate('exposure', {...reference, ...typed}).figures,
    ).toMatchObject({
      'In tenths of a stop': mark,
      'Total ND for T2.8': nd,
    });
  });

  test('asks what ND3 means, and refuses a shutter longer than a frame', () => {
    expect(calculate('exposure', {nd: 'ND3'}).errors.nd).toMatch(/density/);
    expect(calculate('exposure', {shutter: '1/20'}).errors).toEqual({
      shutter: 'This is longer than a frame, which lasts 1/24 s.',
    });
    expect(calculate('exposure', {shutter: '1/24'}).errors).toEqual({});
  });
});

describe('shutter and flicker', () => {
  const judge = (fps, shutter, mains) => {
    const {answer} = calculate('flicker', {fps, shutter, mains});
    return {
      verdict: answer.headline[0][1],
      warnings: answer.warnings.map(
        text => /Flicker|Slow drift|bands/.exec(text)[0],
      ),
      safe: answer.tables[0].rows.map(([, angle]) => angle),
    };
  };

  test.each([
    ['25', '180', '60 Hz', 'Flicker', ['Flicker', 'Slow drift']],
    ['24', '172.8', '50 Hz', 'Safe', ['Slow drift']],
    ['24', '173.5', '50 Hz', 'Safe', ['Slow drift']],
    ['24', '174', '50 Hz', 'Flicker', ['Flicker', 'Slow drift']],
    ['24', '180', '60 Hz', 'Steady', ['bands']],
    ['23.976', '180', '60 Hz', 'Flicker', ['Flicker', 'Slow drift']],
    ['25', '1/50', '50 Hz', 'Safe', []],
    ['33.333', '180', '50 Hz', 'Steady', ['bands']],
  ])('%s fps, %s, %s: %s', (fps, shutter, mains, verdict, warnings) => {
    expect(judge(fps, shutter, mains)).toMatchObject({verdict, warnings});
  });

  test.each([
    ['25', '60 Hz', ['75°', '150°', '225°', '300°']],
    ['25', '50 Hz', ['90°', '180°', '270°', '360°']],
    ['120', '50 Hz', ['None at this frame rate']],
  ])('lists the safe angles for %s fps at %s', (fps, mains, safe) => {
    expect(judge(fps, '180', mains).safe).toEqual(safe);
  });

  test('a slow rate lists the dozen angles around the one typed', () => {
    const {safe} = judge('1', '180', '50 Hz');
    expect(safe).toHaveLength(12);
    expect(safe.slice(4, 7)).toEqual(['176.4°', '180°', '183.6°']);
  });
});

test('light falls two stops at twice the distance', () => {
  expect(
    calculate(
      'falloff',
      {light: '400', from: `9'6"`, to: '19'},
      {units: 'imperial'},
    ).figures,
  ).toMatchObject({
    'New level': '100 fc',
    Lux: '1076 lux',
    Change: '−2 stops',
    '+2 stops': '4′9″',
    '−1 stop': '13′5.2″',
  });
});

describe('colour and gels', () => {
  test('5600 K to 3200 K is +133.9', () => {
    const {answer, figures} = calculate('gels', {sourceK: '5,600K'});
    expect(figures).toMatchObject({
      'Mired shift': '+133.9',
      'LEE gel': '1/2 CTO + 1/8 CTO',
      Residual: '−1.1 mired',
      'Light lost': '0.7 stops',
    });
    expect(answer.tables[1].rows[0]).toEqual(['LEE 285 3/4 CTO', '+124 mired']);
  });

  test('gives no loss where the maker’s figure is missing', () => {
    expect(calculate('gels', {maker: 'Rosco'}).figures).toMatchObject({
      'Rosco gel': '3/4 CTO',
      'Light lost': 'No figure',
    });
  });

  test('uses one gel twice, and says when even that falls short', () => {
    const {figures, answer} = calculate('gels', {
      sourceK: '1000',
      targetK: '10000',
    });
    expect(figures['LEE gel']).toBe('Double CTB + Double CTB');
    expect(answer.warnings).toEqual([expect.stringMatching(/No two gels/)]);
  });

  test('does not lead with gels that cancel, and still lists the closest sum', () => {
    // +21.4 mired: Full CTO and Full CTB make +22, and cost 2.4 stops.
    const {figures, answer} = calculate('gels', {targetK: '5000'});
    expect(figures['LEE gel']).toBe('1/8 CTS');
    expect(answer.tables[1].rows.slice(0, 2)).toEqual([
      ['LEE 204 Full CTO', '+159 mired'],
      ['LEE 201 Full CTB', '−137 mired'],
    ]);
  });

  test('needs no gel for a shift too small to correct', () => {
    expect(calculate('gels', {targetK: '5500'}).figures['LEE gel']).toBe(
      'None needed',
    );
  });

  test.each(['LEE', 'Rosco'])(
    'no %s gel or pair comes closer than the one chosen',
    maker => {
      const shifts = GELS[maker].map(gel => gel.mired);
      const sums = shifts.flatMap(first => [
        first,
        ...shifts.map(second => first + second),
      ]);
      fc.assert(
        fc.property(fc.integer({min: -7000, max: 7000}), tenths => {
          const shift = tenths / 10;
          expect(
            Math.abs(chooseGels(shift, GELS[maker]).closest.residual),
          ).toBe(Math.min(...[0, ...sums].map(sum => Math.abs(shift - sum))));
        }),
      );
    },
  );
});
