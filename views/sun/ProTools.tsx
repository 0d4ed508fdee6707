import {View} from 'react-native';
import {Copy} from '../../components/Copy';
import {Glyph} from '../../components/Glyph';
import {ProLock} from '../../components/ProLock';
import {Touchable} from '../../components/Touchable';
import {themedSheet, useColours} from '../../helpers/colours';
import {useNavigator} from '../../helpers/navigation';
import {useProGate} from '../../helpers/pro';
import {useStored} from '../../helpers/state';
import {text} from './messages';

const TOOLS = [
  ['MapPlanner', 'mapPlanner', 'map-outline'],
  ['Locations', 'locations', 'bookmarks-outline'],
  ['ArSun', 'arSun', 'camera-outline'],
] as const;

const useSheet = themedSheet(colours => ({
  tools: {flexDirection: 'row', gap: 1, backgroundColor: colours.rule},
  tool: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: 8,
    backgroundColor: colours.page,
  },
  marks: {flexDirection: 'row', alignItems: 'center', gap: 6},
  title: {fontSize: 14, textAlign: 'center'},
}));

export const ProTools = () => {
  const sheet = useSheet();
  const {ink} = useColours();
  const {open} = useNavigator();
  const {withPro} = useProGate();
  const hasLocations = useStored(state => state.locations.items.length > 0);
  return (
    <View style={sheet.tools}>
      {TOOLS.map(([screen, feature, glyph]) => {
        // Locations stay readable after Pro ends.
        const isOpen = screen === 'Locations' && hasLocations;
        const show = () => open(screen, {});
        return (
          <Touchable
            key={screen}
            aria-label={text(`tool.${screen}`)}
            onPress={isOpen ? show : () => withPro(feature, show)}
            style={sheet.tool}>
            <View style={sheet.marks}>
              <Glyph name={glyph} colour={ink} />
              {!isOpen && <ProLock />}
            </View>
            <Copy style={sheet.title}>{text(`tool.${screen}`)}</Copy>
          </Touchable>
        );
      })}
    </View>
  );
};
