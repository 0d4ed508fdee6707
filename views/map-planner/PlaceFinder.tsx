import {useEffect, useState, type ReactNode} from 'react';
import {Keyboard, ScrollView, TextInput, View} from 'react-native';
import {Copy} from '../../components/Copy';
import {Glyph} from '../../components/Glyph';
import {GlyphButton} from '../../components/GlyphButton';
import {ListRow} from '../../components/lists/ListRow';
import {skyText} from '../../components/sky/messages';
import {placeTitle} from '../../components/sky/wording';
import {readCoordinates} from '../../core/geo/coordinates';
import {
  GUTTER,
  themedSheet,
  TOUCH_SIZE,
  useColours,
} from '../../helpers/colours';
import {useDevice} from '../../helpers/device';
import type {FoundPlace} from '../../typings/place';
import {text} from './messages';

interface PlaceFinderProps {
  offline: boolean;
  onFound: (place: FoundPlace) => void;
  /** Covered by the results while there is a query. */
  children: ReactNode;
}

const useSheet = themedSheet(colours => ({
  box: {flexDirection: 'row', alignItems: 'center', paddingLeft: GUTTER},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: 8,
    color: colours.ink,
    fontSize: 16,
  },
  fill: {flex: 1},
  cover: {
    position: 'absolute',
    width: '100%',
    backgroundColor: colours.page,
  },
  results: {height: '100%'},
  note: {padding: GUTTER},
}));

const whyNothing = (query: string, offline: boolean): string => {
  const {problem} = readCoordinates(query);
  if (problem && problem !== 'unreadable' && problem !== 'empty') {
    return skyText(`problem.${problem}`);
  }
  return text(offline ? 'search.offline' : 'search.none');
};

export const PlaceFinder = ({offline, onFound, children}: PlaceFinderProps) => {
  const sheet = useSheet();
  const {muted} = useColours();
  const {placeSearch} = useDevice();
  const [query, setQuery] = useState('');
  const [found, setFound] = useState<FoundPlace[] | null>(null);
  const searching = query.trim() !== '';

  useEffect(() => {
    if (!searching) {
      setFound(null);
      return;
    }
    let latest = true;
    placeSearch.search(query).then(places => {
      // Failed tiles count as offline too, which only this screen knows of.
      if (latest) {
        setFound(places.filter(({region}) => !offline || !region));
      }
    });
    return () => {
      latest = false;
    };
  }, [placeSearch, query, searching, offline]);

  const choose = (place: FoundPlace) => {
    Keyboard.dismiss();
    setQuery('');
    onFound(place);
  };

  return (
    <>
      <View style={sheet.box}>
        <Glyph name="search" colour={muted} size={18} />
        <TextInput
          aria-label={text('search.label')}
          placeholder={text('search.label')}
          placeholderTextColor={muted}
          value={query}
          onChangeText={setQuery}
          onSubmitEditing={() => found?.length && choose(found[0])}
          returnKeyType="search"
          autoCorrect={false}
          disableFullscreenUI
          style={sheet.input}
        />
        {searching && (
          <GlyphButton
            glyph="close"
            label={text('search.clear')}
            onPress={() => setQuery('')}
          />
        )}
      </View>
      <View style={sheet.fill}>
        {children}
        {!!found?.length && (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={[sheet.cover, sheet.results]}>
            {found.map((place, index) => (
              <ListRow
                key={index}
                title={placeTitle(place)}
                detail={place.region ?? text('search.coordinates')}
                onPress={() => choose(place)}
              />
            ))}
          </ScrollView>
        )}
        {found?.length === 0 && (
          <Copy role="alert" style={[sheet.cover, sheet.note]}>
            {whyNothing(query, offline)}
          </Copy>
        )}
      </View>
    </>
  );
};
