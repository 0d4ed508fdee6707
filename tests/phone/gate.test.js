import {act, screen} from '@testing-library/react-native';
import {StyleSheet} from 'react-native';
import {formatOfGate} from '../../core/optics/format';
import {chooseFocal} from '../../core/optics/lenses';
import {lensChosen, startRig} from '../../store/rigs';
import {preferencesChanged} from '../../store/settings';
import {fakeDevice} from '../fakes/device';
import {launch} from '../support/app';
import {cameraOnPhone, settle} from './libraries/cameraOnPhone';

const GATE = {sensorWmm: 28.25, sensorHmm: 18.17};

/** The feed's long side as drawn, through the transforms around it. */
const drawnFeedLength = () => {
  const preview = screen.getByTestId('preview');
  let length = preview.props.style.height;
  for (let view = preview; view; view = view.parent) {
    if (typeof view.type === 'string') {
      const style = StyleSheet.flatten([
        view.props.style,
        view.props.jestAnimatedStyle?.value,
      ]);
      length *= style.transform?.find(step => step.scale)?.scale ?? 1;
    }
  }
  return length;
};

test.each([
  ['ios', 1],
  ['android', 1],
  ['ios', 2],
  ['android', 2],
])(
  'on %s the gate at %d× holds exactly what each lens would see',
  async (platform, squeeze) => {
    const {phone, camera} = cameraOnPhone(platform);
    const {store} = await launch({
      device: {...fakeDevice(), camera},
      fresh: true,
      prepare: ({dispatch}) => {
        dispatch(preferencesChanged({onboarded: true}));
        dispatch(startRig(formatOfGate(GATE, 'Test gate'), squeeze));
      },
    });
    const shown = new Set();
    for (const focalMm of [32, 50, 85, 135, 400]) {
      await act(async () => {
        const {lenses} = store.getState().rigs.items[0];
        store.dispatch(lensChosen(chooseFocal(lenses, focalMm)));
      });
      await settle();
      // The scale comes from the fake's own optics, which the adapter never sees.
      const pointsPerField = drawnFeedLength() / (2 * phone.shownTangent());
      const {width, height} = screen.getByTestId('gate').props;
      expect((width / pointsPerField) * focalMm).toBeCloseTo(
        28.25 * squeeze,
        2,
      );
      expect((height / pointsPerField) * focalMm).toBeCloseTo(18.17, 2);
      shown.add(phone.shownTangent());
    }
    expect(shown.size).toBeGreaterThanOrEqual(4);
  },
);
