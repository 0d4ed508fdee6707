import {screen} from '@testing-library/react-native';
import {launch, press, type} from '../support/app';

const openCalculator = async title => {
  await press('Calculators');
  await press(title);
};

const expectFigures = (...figures) =>
  figures.forEach(figure =>
    expect(screen.getByLabelText(figure)).toBeOnTheScreen(),
  );

test('check 2: Active format', async () => {
  await launch();
  await press('Kit');
  await press(/ALEXA 35/);
  await type(/Search/, 'alexa mini');
  await press(/^ALEXA Mini(?! LF)/);
  await press(/28\.25 × 18\.17 mm/);

  await openCalculator(/Depth of field/);
  await type('Focal length (mm)', '50');
  await type('T-stop', 'T2.8');
  await type('Distance', '3');
  expectFigures(
    'Circle of confusion: 0.0224 mm',
    'Near: 2.793 m',
    'Far: 3.24 m',
    'Hyperfocal: 39.92 m',
  );
});

test('check 8: Flicker', async () => {
  await launch();
  await openCalculator(/Shutter and flicker/);
  await type('Frame rate (fps)', '25');
  await type('Shutter angle', '180');
  expectFigures('At 50 Hz: Safe');
  await press('60 Hz');
  expect(screen.getByText(/^Flicker likely/)).toBeOnTheScreen();
  expectFigures(
    'At 60 Hz: Flicker',
    '1/120 s: 75°',
    '1/60 s: 150°',
    '1/40 s: 225°',
    '1/30 s: 300°',
  );
});

test('check 9: Drop-frame timecode', async () => {
  await launch();
  await openCalculator(/^Timecode/);
  await press('29.97 DF');
  await type('Timecode', '00:00:59;29');
  await type('Frames or timecode', '1');
  expectFigures('Result at 29.97 DF: 00:01:00;02');

  await type('Timecode', '00:01:00;00');
  expect(screen.getByText(/^Invalid timecode/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Result/)).toBeNull();
});
