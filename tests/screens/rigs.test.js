import {act, fireEvent, screen} from '@testing-library/react-native';
import {formatOfGate} from '../../core/optics/format';
import {lensName} from '../../core/optics/lenses';
import {resolveRig} from '../../helpers/activeSetup';
import {
  rigEdited,
  selectActiveRig,
  selectLensChoice,
  startRig,
} from '../../store/rigs';
import {launch, press, relaunch, settle, type} from '../support/app';

const rigOf = ({store}) => selectActiveRig(store.getState());
const kitOf = app => rigOf(app).lenses.map(lensName);
const namesOf = ({store}) => store.getState().rigs.items.map(({name}) => name);
const shows = text => expect(screen.getByText(text)).toBeVisible();

const addRigs =
  (...names) =>
  store =>
    names.forEach(name =>
      store.dispatch(
        startRig(formatOfGate({sensorWmm: 36, sensorHmm: 24}, name), 1),
      ),
    );

const inKit = async (options, ...presses) => {
  const app = await launch(options);
  for (const name of ['Kit', ...presses]) {
    await press(name);
  }
  return app;
};
const inPicker = options => inKit(options, 'Camera and mode');
const inEditor = options => inKit(options, 'Rigs', 'Edit ALEXA 35');

const find = async (search, camera) => {
  await type('Search cameras', search);
  await press(camera);
};

describe('the camera picker', () => {
  test('a mode sets the rig’s gate, squeeze and name, keeps its kit, and returns', async () => {
    const app = await inPicker({mode: '3.3K 6:5', lenses: '40 65'});
    shows('ALEXA 35 · 3.3K 6:5');
    await find('s16', 'Super 16');
    shows('12.52 × 7.41 mm');
    await press('Camera aperture');
    expect(app.device.navigation.topScreen()).toBe('Kit');
    expect(namesOf(app)).toEqual(['Super 16']);
    expect(rigOf(app)).toMatchObject({
      sensorWmm: 12.52,
      anamorphic: false,
      squeeze: 1,
    });
    expect(kitOf(app)).toEqual(['40 mm', '65 mm']);
  });

  test('modes show their figures, the one chosen and any that is approximate', async () => {
    await inPicker({mode: '3.3K 6:5'});
    await press('ALEXA 35');
    shows('3328 × 2790 · 20.22 × 16.95 mm · 2× squeeze');
    expect(screen.getByRole('button', {name: 'Chosen'})).toHaveTextContent(
      /^3.3K 6:5/,
    );
    expect(screen.getByRole('button', {name: 'Approximate'})).toHaveTextContent(
      /^3.8K 2.39:1/,
    );
  });

  test('the last of 114 modes is two taps away, and the list reopens on it', async () => {
    const app = await inPicker();
    await find('ranger monstro', 'Same gates as RANGER MONSTRO');
    await press('2K');
    await press('2K 8:1');
    expect(rigOf(app).modeLabel).toBe('2K 8:1');
    await press('Camera and mode');
    await press('DSMC2 MONSTRO 8K VV · 2K 8:1');
    shows('Chosen');
  });

  test('a failed search leads to a custom gate, and a bad gate changes nothing', async () => {
    const app = await inPicker();
    await find('bolex', 'Custom gate');
    await type('Width (mm)', '400');
    await type('Squeeze', '3');
    await press('Save');
    shows('400 mm is outside 0.5 mm to 300 mm.');
    shows('Enter a number.');
    shows('3× is outside 1× to 2×.');
    expect(rigOf(app).cameraName).toBe('ALEXA 35');

    await type('Width (mm)', '28,25 mm');
    await type('Height (mm)', '18.17');
    await type('Squeeze', '1.8x');
    await press('Save');
    expect(app.device.navigation.topScreen()).toBe('Kit');
    expect(rigOf(app)).toMatchObject({
      sensorWmm: 28.25,
      sensorHmm: 18.17,
      anamorphic: true,
      squeeze: 1.8,
    });
    expect(resolveRig(rigOf(app)).retired).toBe(false);
  });

  test('comparing cameras is Pro', async () => {
    await inPicker();
    await press('Compare two cameras');
    shows('Comparing cameras needs Pro');
  });

  test('two ticked cameras are drawn to one scale and tabled, in any of their modes', async () => {
    const app = await inPicker({pro: true});
    await press('Compare two cameras');
    await press('AMIRA');
    expect(screen.getByRole('button', {name: 'Compare'})).toBeDisabled();
    await press('ALEXA 35');
    await find('s16', 'Super 16');
    await press('Compare');
    const drawn = [0, 1].map(
      side => screen.getByTestId(`compared-gate-${side}`).props,
    );
    expect(drawn).toMatchObject([
      {width: 27.99, height: 19.22},
      {width: 12.52, height: 7.41},
    ]);
    expect(
      screen.getByLabelText('Resolution: 4608 × 3164, None'),
    ).toBeVisible();
    expect(
      screen.getByLabelText('Horizontal angle: 43.6°, 20.3°'),
    ).toBeVisible();

    await press('ALEXA 35');
    await press('3.3K 6:5');
    expect(
      screen.getByLabelText('Desqueezed ratio: 2.39:1, 1.69:1'),
    ).toBeVisible();
    expect(
      screen.getByLabelText('Lens as wide as A’s: 35 mm, 10.8 mm'),
    ).toBeVisible();
    expect(rigOf(app).modeLabel).toBe('4.6K 3:2 Open Gate');
  });
});

describe('the rig editor', () => {
  test('a typed kit shows lens by lens, is corrected, and survives a restart', async () => {
    const app = await inEditor();
    await press('Remove all');
    await type('Add lenses', '18 25, 35mm 50 2x, 24-290');
    shows('Read as 5 lenses');
    await press('Add to kit');
    expect(
      screen.getAllByLabelText(/^Lens \d$/).map(line => line.props.value),
    ).toEqual(['18 mm', '25 mm', '35 mm', '50 mm 2×', '24–290 mm']);
    await type('Lens 2', '27');
    await press('Remove lens 1');
    await press('Save');
    expect(kitOf(await relaunch(app))).toEqual([
      '27 mm',
      '35 mm',
      '50 mm 2×',
      '24–290 mm',
    ]);
  });

  test('saving keeps lenses that were typed but not added, and the lens in use', async () => {
    const app = await inEditor({lenses: '25 35 50'});
    const before = selectLensChoice(app.store.getState());
    await type('Add lenses', '9,5 35');
    shows('9 mm');
    shows('5 mm');
    await type('Lens 3', '');
    await press('Save');
    expect(kitOf(app)).toEqual(['5 mm', '9 mm', '25 mm', '35 mm']);
    expect(selectLensChoice(app.store.getState())).toEqual(before);
  });

  test.each([
    ['Add lenses', '18 2500', '“2500”: a focal length is 1 to 2000 mm.'],
    [
      'Add lenses',
      Array.from({length: 59}, (_, n) => 100 + n).join(' '),
      'A rig holds 60 lenses, and this makes 61. Remove some.',
    ],
    ['Lens 1', '9,5', 'One lens to a line. Write decimals with a point: 9.5.'],
    ['Name', ' ', 'This cannot be empty.'],
    ['Name', 'n'.repeat(81), 'Keep this to 80 characters or fewer.'],
    ['Squeeze', '2.5', '2.5× is outside 1× to 2×.'],
  ])(
    'a bad %s is named, stays as typed and saves nothing (%#)',
    async (label, typed, fault) => {
      const app = await inEditor({mode: '3.3K 6:5', lenses: '25 50'});
      const before = rigOf(app);
      await type(label, typed);
      await press('Save');
      shows(fault);
      expect(screen.getByLabelText(label)).toHaveDisplayValue(typed);
      expect(rigOf(app)).toBe(before);
    },
  );

  test('leaving with typed lenses asks first', async () => {
    await inEditor();
    await type('Add lenses', '135');
    await press('Close');
    shows('Discard your changes?');
  });

  test('anamorphic goes on for a spherical mode at 2×, and off for any', async () => {
    const app = await inEditor();
    await press('Anamorphic');
    await press('Save');
    expect(rigOf(app)).toMatchObject({anamorphic: true, squeeze: 2});
    await press('Edit ALEXA 35');
    await type('Squeeze', 'nonsense');
    await press('Anamorphic');
    await press('Save');
    expect(rigOf(app).anamorphic).toBe(false);
  });

  test('changing the camera keeps the typed name and lenses, and takes the mode’s squeeze', async () => {
    const app = await inEditor({lenses: '50'});
    await type('Name', 'A cam');
    await type('Add lenses', '75');
    await press(/^ALEXA 35 · /);
    await find('ultra', 'Ultra Panavision 70');
    await press('Camera aperture 1.25x');
    expect(screen.getByLabelText('Squeeze')).toHaveDisplayValue('1.25');
    await press('Save');
    expect(rigOf(app)).toMatchObject({
      name: 'A cam',
      sensorWmm: 52.48,
      anamorphic: true,
      squeeze: 1.25,
    });
    expect(kitOf(app)).toEqual(['50 mm', '75 mm']);

    await press('Edit A cam');
    await press(/^Ultra Panavision 70 · /);
    await press('ALEXA 35');
    await press('4K 16:9');
    await press('Cancel');
    expect(app.device.navigation.topScreen()).toBe('Rigs');
    expect(rigOf(app)).toMatchObject({name: 'A cam', sensorWmm: 24.88});
  });

  test('a rig whose camera has left the tables keeps its gate, and says so', async () => {
    const app = await inKit(
      {
        prepare: store =>
          store.dispatch(
            rigEdited({
              id: rigOf({store}).id,
              cameraId: 'withdrawn',
              sensorWmm: 30,
            }),
          ),
      },
      'Rigs',
    );
    shows(/No longer in the camera list/);
    await press('Edit ALEXA 35');
    shows(/keeps its saved gate of 30 × 19.22 mm/);
    expect(resolveRig(rigOf(await relaunch(app))).rig.sensorWmm).toBe(30);
  });
});

describe('the list of rigs', () => {
  test('a second rig meets the Paywall, and after buying, a double tap adds only one', async () => {
    const app = await inKit({}, 'Rigs', 'Add a rig');
    shows('A second rig needs Pro');
    await press('Lifetime');
    await press('Buy Lifetime');
    await press('Add a rig');
    await press('ALEXA Mini');
    const [mode] = screen.getAllByRole('button', {name: /Open Gate/});
    act(() => {
      fireEvent.press(mode);
      fireEvent.press(mode);
    });
    await settle();
    expect(namesOf(app)).toEqual(['ALEXA 35', 'ALEXA Mini']);
    expect(rigOf(app).name).toBe('ALEXA Mini');
    await press('ALEXA 35');
    expect(rigOf(app).name).toBe('ALEXA 35');
  });

  test('deleting the active rig makes the first one left active, and Undo puts all back', async () => {
    const app = await inKit(
      {prepare: addRigs('B cam', 'C cam')},
      'Rigs',
      'B cam',
    );
    const before = app.store.getState().rigs;
    await press('Edit B cam');
    await press('Delete');
    expect(namesOf(app)).toEqual(['ALEXA 35', 'C cam']);
    expect(rigOf(app).name).toBe('ALEXA 35');
    await press('Undo');
    expect(app.store.getState().rigs).toEqual(before);
  });

  test('deleting the last rig opens the picker, where it can be undone until another is chosen', async () => {
    const app = await inEditor({lenses: '40 2x'});
    await press('Delete');
    expect(app.device.navigation.topScreen()).toBe('CameraPicker');
    await press('Undo');
    expect(kitOf(app)).toEqual(['40 mm 2×']);

    for (const name of [
      'Kit',
      'Rigs',
      'Edit ALEXA 35',
      'Delete',
      'ALEXA 35',
      '4K 16:9',
    ]) {
      await press(name);
    }
    expect(namesOf(app)).toEqual(['ALEXA 35']);
    expect(screen.queryByText('Undo')).toBeNull();
  });

  test('the hundred-and-first rig is refused', async () => {
    const names = Array.from({length: 99}, (_, n) => `Rig ${n}`);
    await inKit({pro: true, prepare: addRigs(...names)}, 'Rigs');
    fireEvent.press(screen.getByText('Add a rig'));
    shows('The limit of 100 is reached. Delete one to add another.');
  });
});
