import {TextInput, View} from 'react-native';
import {Glyph} from '../../components/Glyph';
import {GlyphButton} from '../../components/GlyphButton';
import {GUTTER, themedSheet, useColours} from '../../helpers/colours';
import {text} from './messages';

interface SearchBarProps {
  search: string;
  onChange: (search: string) => void;
}

const useSheet = themedSheet(colours => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: GUTTER,
    borderBottomWidth: 1,
    borderColor: colours.underline,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    color: colours.ink,
    fontSize: 18,
  },
}));

export const SearchBar = ({search, onChange}: SearchBarProps) => {
  const sheet = useSheet();
  const {muted} = useColours();
  return (
    <View style={sheet.bar}>
      <Glyph name="search" colour={muted} />
      <TextInput
        aria-label={text('search.label')}
        placeholder={text('search.placeholder')}
        placeholderTextColor={muted}
        value={search}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        disableFullscreenUI
        style={sheet.input}
      />
      {!!search && (
        <GlyphButton
          glyph="close"
          label={text('search.clear')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
};
