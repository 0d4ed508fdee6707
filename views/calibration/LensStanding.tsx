import {StyleSheet, View} from 'react-native';
import {ActionButton} from '../../components/ActionButton';
import {Copy} from '../../components/Copy';
import {Chips} from '../../components/forms/Chips';
import {keptKey} from '../../core/calibration/keptKey';
import {useSend, useStored} from '../../helpers/state';
import {calibrationReset, lensCalibrated} from '../../store/calibrations';
import {noticeShown} from '../../store/notice';
import type {PhoneLens} from '../../typings/viewfinder';
import {degreesOf, uncertaintyOf} from './figures';
import {text} from './messages';

interface LensStandingProps {
  lenses: PhoneLens[];
  lens: PhoneLens;
  onChoose: (lensId: string) => void;
}

const sheet = StyleSheet.create({
  block: {gap: 6},
  reset: {alignSelf: 'flex-start', paddingHorizontal: 0},
});

/** Chooses the phone lens, and shows where its angle comes from. */
export const LensStanding = ({lenses, lens, onChoose}: LensStandingProps) => {
  const send = useSend();
  const byLens = useStored(state => state.calibrations.byLens);
  const key = keptKey(lens, byLens);
  const calibration = byLens[key];
  const reset = () => {
    send(calibrationReset(key));
    send(
      noticeShown({
        text: text('lens.wasReset', {lens: lens.name}),
        undo: lensCalibrated({key, calibration}),
      }),
    );
  };
  return (
    <View style={sheet.block}>
      <Chips
        label={text('lens.label')}
        options={lenses.map(({id, name}) => ({value: id, title: name}))}
        chosen={lens.id}
        onPress={onChoose}
      />
      <Copy look="strong">
        {text(`lens.${calibration ? 'calibrated' : lens.trust}`, {
          degrees: degreesOf(calibration ?? lens),
          uncertainty: calibration ? uncertaintyOf(calibration) : '',
        })}
      </Copy>
      {calibration && (
        <ActionButton
          title={text('lens.reset')}
          look="danger"
          onPress={reset}
          style={sheet.reset}
        />
      )}
    </View>
  );
};
