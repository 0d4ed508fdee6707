import type {ReactNode} from 'react';
import {useColours} from '../../helpers/colours';
import {useNavigator} from '../../helpers/navigation';
import type {Place} from '../../typings/place';
import type {Span} from '../../typings/sky';
import {Glyph} from '../Glyph';
import {ListRow} from '../lists/ListRow';
import {placeDetail, placeTitle} from './wording';

interface PlaceRowProps {
  place: Place;
  day: Span;
  controls?: ReactNode;
}

/** Names the planned place and its zone, and opens their editor. */
export const PlaceRow = ({place, day, controls}: PlaceRowProps) => {
  const {open} = useNavigator();
  const {muted} = useColours();
  return (
    <ListRow
      title={placeTitle(place)}
      detail={placeDetail(place, day)}
      badge={<Glyph name="create-outline" colour={muted} />}
      controls={controls}
      onPress={() => open('SunPlaceEditor', {})}
    />
  );
};
