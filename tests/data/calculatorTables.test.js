import {CAMERAS} from '../../data/cameras/catalogue';
import {CODEC_FAMILIES, usualCodec} from '../../data/codecs/families';
import {GELS} from '../../data/gels';

describe.each(CODEC_FAMILIES)('$name', family => {
  test('has a whole, positive rate in every cell', () => {
    const rates = family.codecs.flatMap(codec => codec.rates);
    expect(
      rates.filter(({mbps}) => !(Number.isInteger(mbps) && mbps > 0)),
    ).toEqual([]);
  });

  test('holds the codec that each camera starts on', () => {
    const names = family.codecs.map(({name}) => name);
    for (const {id} of CAMERAS) {
      expect(names).toContain(usualCodec(family, id));
    }
  });
});

test.each(['ProRes', 'DNxHR'])(
  '%s spends the same bits on a frame at every rate',
  name => {
    const {codecs} = CODEC_FAMILIES.find(family => family.name === name);
    for (const {rates} of codecs) {
      for (const {width, height, fps, mbps} of rates) {
        const fastest = rates.find(
          rate =>
            rate.width === width && rate.height === height && rate.fps > 59,
        );
        expect(mbps / fps / (fastest.mbps / fastest.fps)).toBeCloseTo(1, 1);
      }
    }
  },
);

test.each(Object.keys(GELS))(
  '%s: blue gels cool the light, and the rest warm it',
  maker => {
    for (const {name, mired} of GELS[maker]) {
      expect(name).not.toMatch(/ND/);
      expect(Math.sign(mired)).toBe(name.endsWith('CTB') ? -1 : 1);
    }
  },
);
