import {Text, type TextProps} from 'react-native';
import {themedSheet} from '../helpers/colours';

interface CopyProps extends TextProps {
  look?: 'body' | 'strong' | 'heading' | 'caption' | 'error';
}

const useSheet = themedSheet(colours => ({
  body: {color: colours.ink, fontSize: 16},
  strong: {color: colours.ink, fontSize: 16, fontWeight: '600'},
  heading: {color: colours.ink, fontSize: 20, fontWeight: '700'},
  caption: {color: colours.muted, fontSize: 13},
  error: {color: colours.danger, fontSize: 13},
}));

/** Text in the page's colours. */
export const Copy = ({look = 'body', style, ...text}: CopyProps) => (
  <Text
    role={look === 'heading' ? 'heading' : undefined}
    {...text}
    style={[useSheet()[look], style]}
  />
);
