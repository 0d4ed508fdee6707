import {calculate} from '../../support/calculate';

describe('depth of field', () => {
  const at3m = {focalMm: '50', stop: '2.8', distance: '3'};

  test('takes its circle of confusion from the gate', () => {
    expect(calculate('depthOfField', at3m).figures).toMatchObject({
      'Circle of confusion': '0.0224 mm',
      Near: '2.793 m',
      Far: '3.24 m',
      Hyperfocal: '39.92 m',
    });
  });

  // R. R. Harrison's worked example gives 8′9″ to 11′8″.
  test('agrees with a published example in feet and inches', () => {
    const {Near, Far} = calculate(
      'depthOfField',
      {stop: 'f/4', distance: '10', cocMm: '.03'},
      {units: 'imperial'},
    ).figures;
    const inches = text => {
      const [feet, rest] = text.split('′').map(parseFloat);
      return Math.round(feet * 12 + rest);
    };
    expect([Near, Far].map(inches)).toEqual([8 * 12 + 9, 11 * 12 + 8]);
  });

  test('reads values as crews type them', () => {
    expect(
      calculate('depthOfField', {
        focalMm: ' 50mm',
        stop: 'T2,8',
        distance: '300 cm',
      }).rows,
    ).toEqual(calculate('depthOfField', at3m).rows);
  });

  test('reaches ∞ from the hyperfocal distance, and half of it in front', () => {
    expect(
      calculate('depthOfField', {distance: '39.93'}).figures,
    ).toMatchObject({Near: '19.96 m', Far: '∞', Depth: '∞', Behind: '∞'});
  });

  test.each(['5 cm', '0.05', '40mm'])(
    'refuses focus at %s on a 50',
    distance => {
      expect(calculate('depthOfField', {distance}).errors).toEqual({
        distance: 'Focus further away than the focal length, 50 mm.',
      });
    },
  );
});

describe('field of view', () => {
  test.each([
    ['1', '28.37°', '65.6 mm', '5.055 m'],
    ['2', '53.63°', '39.5 mm', '10.11 m'],
  ])('40 mm at %s× on a 6:5 gate', (squeeze, angle, equivalent, width) => {
    expect(
      calculate(
        'fieldOfView',
        {focalMm: '40', squeeze, distance: '10'},
        {gate: [20.22, 16.95]},
      ).figures,
    ).toMatchObject({
      Horizontal: angle,
      'Full-frame equivalent': equivalent,
      'Scene width': width,
    });
  });

  test('a gate half the size of the Mini LF matches at twice the length', () => {
    const gate = [18.35, 12.77];
    expect(calculate('fieldOfView', {}, {gate}).figures).toMatchObject({
      'Same width': '100 mm',
      'Same height': '100 mm',
      'Same diagonal': '100 mm',
    });
    expect(
      calculate('fieldOfView', {otherSqueeze: '2x'}, {gate}).figures,
    ).toMatchObject({
      'Same width': '200 mm',
      'Same height': '100 mm',
    });
  });
});

describe('aspect and framing', () => {
  const openGate = {gate: [27.99, 19.22], mode: {resW: 4608, resH: 3164}};
  const scope = {focalMm: '40', squeeze: '2', ratio: '2.39:1'};

  test.each([
    ['100', '59.73°'],
    ['95%', '57.22°'],
  ])('a 2.39 frame at %s extraction spans %s', (percent, angle) => {
    expect(
      calculate('aspect', {...scope, percent}, openGate).figures,
    ).toMatchObject({
      'Gate shape': '2.91:1',
      'Horizontal angle': angle,
    });
  });

  test('gives the frame in recorded and desqueezed pixels', () => {
    expect(calculate('aspect', scope, openGate).figures).toMatchObject({
      'Recorded pixels': '3780 × 3164',
      'Desqueezed pixels': '7562 × 3164',
    });
  });

  test('a film gate shows no pixels', () => {
    expect(calculate('aspect').figures).not.toHaveProperty(['Recorded pixels']);
  });

  // The DCI containers' own picture sizes are 2048 × 858 and 3996 × 2160.
  test.each([
    ['2.387', 'DCI 2K', 'Letterbox', '2048 × 858', '111 px'],
    ['1.85', 'DCI 4K', 'Pillarbox', '3996 × 2160', '50 px'],
    ['4:3', 'HD', 'Pillarbox', '1440 × 1080', '240 px'],
    ['16:9', 'UHD', 'No bars', '3840 × 2160', '0 px'],
  ])('%s in %s', (ratio, raster, Delivery, Picture, bar) => {
    expect(calculate('aspect', {ratio, raster}).figures).toMatchObject({
      Delivery,
      Picture,
      'Each bar': bar,
    });
  });
});

test('field of view does not start by matching a camera with itself', () => {
  const miniLf = {cameraId: 'arri-alexa-mini-lf', gate: [36.7, 25.54]};
  // 50 mm × 27.99 / 36.7, on an ALEXA 35.
  expect(calculate('fieldOfView', {}, miniLf).figures['Matching lens']).toBe(
    '38.1 mm',
  );
});
