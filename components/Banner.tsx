import {View} from 'react-native';
import {GUTTER, themedSheet, useColours} from '../helpers/colours';
import {ActionButton} from './ActionButton';
import {Copy} from './Copy';
import {Glyph} from './Glyph';

interface BannerProps {
  text: string;
  action?: {title: string; onPress: () => void};
}

const useSheet = themedSheet(colours => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: GUTTER,
    backgroundColor: colours.caution,
  },
  text: {flex: 1, paddingVertical: 10, fontSize: 14},
  action: {maxWidth: '40%', paddingHorizontal: 0},
}));

/** A warning that stays for as long as its cause. */
export const Banner = ({text, action}: BannerProps) => {
  const sheet = useSheet();
  return (
    <View role="alert" style={sheet.banner}>
      <Glyph name="warning-outline" colour={useColours().ink} size={18} />
      <Copy style={sheet.text}>{text}</Copy>
      {action && <ActionButton {...action} style={sheet.action} />}
    </View>
  );
};
