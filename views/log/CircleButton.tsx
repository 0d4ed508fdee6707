import {Text, View} from 'react-native';
import {Touchable} from '../../components/Touchable';
import {FIXED, themedSheet} from '../../helpers/colours';
import {useSend} from '../../helpers/state';
import {takeSaved} from '../../store/log';
import type {Take} from '../../typings/log';
import {text} from './messages';

interface CircleButtonProps {
  take: Take;
}

const useSheet = themedSheet(colours => ({
  button: {alignSelf: 'stretch', paddingHorizontal: 10},
  ring: {
    minWidth: 36,
    minHeight: 36,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: 999,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colours.underline,
  },
  ringOn: {
    borderWidth: 2,
    borderStyle: 'solid',
    borderColor: colours.ink,
    backgroundColor: FIXED.amber,
  },
  number: {color: colours.muted, fontSize: 16},
  numberOn: {color: FIXED.onAmber, fontWeight: '700'},
}));

/** The take's number, which a tap circles as on a paper report. */
export const CircleButton = ({take}: CircleButtonProps) => {
  const sheet = useSheet();
  const send = useSend();
  const {scene, circled} = take;
  return (
    <Touchable
      role="checkbox"
      aria-checked={circled}
      aria-label={text('action.circle', {scene, take: take.take})}
      onPress={() => send(takeSaved({...take, circled: !circled}))}
      style={sheet.button}>
      <View style={[sheet.ring, circled && sheet.ringOn]}>
        <Text style={[sheet.number, circled && sheet.numberOn]}>
          {take.take}
        </Text>
      </View>
    </Touchable>
  );
};
