import {View} from 'react-native';
import {ToggleLine} from '../../components/forms/ToggleLine';
import {GlyphButton} from '../../components/GlyphButton';
import {ListRow} from '../../components/lists/ListRow';
import {placeDetail} from '../../components/sky/wording';
import {GUTTER, themedSheet} from '../../helpers/colours';
import {useDevice} from '../../helpers/device';
import {useNavigator} from '../../helpers/navigation';
import {useProGate} from '../../helpers/pro';
import {useSend} from '../../helpers/state';
import {locationSaved} from '../../store/locations';
import {placeChosen} from '../../store/sun';
import type {SavedLocation} from '../../typings/place';
import {text} from './messages';

interface LocationRowProps {
  location: SavedLocation;
}

const useSheet = themedSheet(colours => ({
  alerts: {
    paddingHorizontal: GUTTER,
    borderBottomWidth: 8,
    borderColor: colours.raised,
    backgroundColor: colours.page,
  },
}));

/** A press plans for the location on the Sun screen. */
export const LocationRow = ({location}: LocationRowProps) => {
  const sheet = useSheet();
  const send = useSend();
  const {open, close} = useNavigator();
  const {isPro, withPro} = useProGate();
  const now = useDevice().clock.now();
  const {id, name} = location;
  return (
    <>
      <ListRow
        title={name}
        detail={placeDetail(location, {start: now, end: now})}
        onPress={() => {
          send(placeChosen(location));
          close();
        }}
        controls={
          <GlyphButton
            glyph="create-outline"
            label={text('action.edit', {name})}
            onPress={() => open('LocationEditor', {locationId: id})}
          />
        }
      />
      <View style={sheet.alerts}>
        <ToggleLine
          label={text('alerts.toggle')}
          value={isPro && location.alertsOn}
          onChange={alertsOn =>
            withPro('locations', () =>
              send(locationSaved({...location, alertsOn})),
            )
          }
        />
      </View>
    </>
  );
};
