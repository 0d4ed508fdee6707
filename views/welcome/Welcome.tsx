import BottomSheet, {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import {Text, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {ActionButton} from '../../components/ActionButton';
import {Copy} from '../../components/Copy';
import {FIXED, GUTTER, themedSheet} from '../../helpers/colours';
import {useSend} from '../../helpers/state';
import {preferencesChanged} from '../../store/settings';
import {text} from './messages';

const useSheet = themedSheet(colours => ({
  ground: {flex: 1, alignItems: 'center', backgroundColor: FIXED.bar},
  above: {
    height: '55%',
    width: '100%',
    justifyContent: 'center',
    alignItems: 'center',
  },
  gate: {
    width: '84%',
    maxWidth: 420,
    minHeight: 136,
    justifyContent: 'center',
    gap: 6,
    padding: GUTTER,
    borderWidth: 2,
    borderColor: FIXED.amber,
  },
  name: {
    color: FIXED.onBar,
    fontSize: 22,
    fontWeight: '700',
    textAlign: 'center',
  },
  line: {color: FIXED.mutedOnBar, fontSize: 14, textAlign: 'center'},
  sheet: {borderRadius: 0, backgroundColor: colours.page},
  ask: {gap: 10, padding: GUTTER},
  answers: {flexDirection: 'row', gap: 8},
  answer: {flex: 1},
}));

/** First launch. Either answer moves on, and neither is made to look the better one. */
export const Welcome = () => {
  const sheet = useSheet();
  const send = useSend();
  const insets = useSafeAreaInsets();
  const clear = {
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
  };
  return (
    <View style={sheet.ground}>
      <View style={sheet.above}>
        <View style={sheet.gate}>
          <Text style={sheet.name}>{text('app.name')}</Text>
          <Text style={sheet.line}>{text('app.line')}</Text>
        </View>
      </View>
      <BottomSheet
        // Left on, a screen reader would take the sheet for one control and miss its buttons.
        accessible={false}
        handleComponent={null}
        enableOverDrag={false}
        topInset={insets.top}
        backgroundStyle={sheet.sheet}>
        <BottomSheetScrollView contentContainerStyle={clear}>
          <View style={sheet.ask}>
            <Copy look="heading">{text('ask.title')}</Copy>
            <Copy>{text('ask.detail')}</Copy>
            <Copy look="caption">{text('ask.later')}</Copy>
            <View style={sheet.answers}>
              {[false, true].map(analytics => (
                <ActionButton
                  key={String(analytics)}
                  title={text(analytics ? 'ask.on' : 'ask.off')}
                  look="main"
                  onPress={() =>
                    send(preferencesChanged({analytics, onboarded: true}))
                  }
                  style={sheet.answer}
                />
              ))}
            </View>
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
};
