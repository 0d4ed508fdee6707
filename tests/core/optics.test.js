import {extract, fitRatio} from '../../core/optics/framing';
import {
  angleAcross,
  fieldOf,
  fullFrameEquivalent,
} from '../../core/optics/gate';
import {chooseFocal, squeezeInForce} from '../../core/optics/lenses';
import {formatLength} from '../../core/units/length';

const SIX_BY_FIVE = {sensorWmm: 20.22, sensorHmm: 16.95};

test('a 2× squeeze frames as wide as half the focal length', () => {
  expect(angleAcross(fieldOf(SIX_BY_FIVE, 40, 1).width)).toBeCloseTo(28.37, 2);
  expect(angleAcross(fieldOf(SIX_BY_FIVE, 40, 2).width)).toBeCloseTo(53.63, 2);
});

test('the full-frame equivalent uses the desqueezed diagonal', () => {
  expect(fullFrameEquivalent(SIX_BY_FIVE, 40, 1)).toBeCloseTo(65.6, 1);
  expect(fullFrameEquivalent(SIX_BY_FIVE, 40, 2)).toBeCloseTo(39.5, 1);
});

test('extraction is linear, inside the fitted frame line', () => {
  const gate = fieldOf({sensorWmm: 27.99, sensorHmm: 19.22}, 40, 2);
  const frame = fitRatio(gate, 2.39);
  expect(angleAcross(gate.width)).toBeCloseTo(69.96, 1);
  expect(angleAcross(frame.width)).toBeCloseTo(59.73, 1);
  expect(angleAcross(extract(frame, 95).width)).toBeCloseTo(57.22, 1);
});

test.each([
  [{anamorphic: true, squeeze: 2}, undefined, 2],
  [{anamorphic: false, squeeze: 2}, undefined, 1],
  [{anamorphic: true, squeeze: 2}, 1, 1],
  [{anamorphic: false, squeeze: 1}, 1.5, 1.5],
])('a rig %j and a lens squeeze of %s give %s', (rig, squeeze, expected) => {
  expect(squeezeInForce(rig, {squeeze})).toBe(expected);
});

test('a typed length takes a prime, then a zoom, then no lens', () => {
  const kit = [
    {id: 'zoom', focalMm: 24, longEndMm: 290},
    {id: 'own', focalMm: 50, squeeze: 2},
    {id: 'prime', focalMm: 50},
  ];
  expect([50, 60, 12].map(mm => chooseFocal(kit, mm).lensId)).toEqual([
    'prime',
    'zoom',
    null,
  ]);
});

test('inches that round up carry into feet', () => {
  expect(formatLength(3.047, 'imperial')).toBe('10′0″');
  expect(formatLength(2.793, 'imperial')).toBe('9′2″');
});
