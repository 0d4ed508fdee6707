import {View} from 'react-native';
import {FIXED, GUTTER, themedSheet} from '../helpers/colours';
import {exportText} from '../helpers/export.messages';
import type {Exporter} from '../helpers/exporter';
import {Banner} from './Banner';
import {Copy} from './Copy';

interface ExportStatusProps {
  exporter: Exporter;
}

const useSheet = themedSheet(colours => ({
  track: {backgroundColor: colours.raised},
  fill: {height: 4, backgroundColor: FIXED.amber},
  words: {paddingHorizontal: GUTTER, paddingVertical: 8},
}));

/** An export's progress, then whatever went wrong with it. */
export const ExportStatus = ({
  exporter: {done, message, dismiss},
}: ExportStatusProps) => {
  const sheet = useSheet();
  if (done === null) {
    return message ? (
      <Banner
        text={message}
        action={{title: exportText('action.dismiss'), onPress: dismiss}}
      />
    ) : null;
  }
  const label = exportText('status.working', {done});
  return (
    <View accessible role="progressbar" aria-label={label} style={sheet.track}>
      <View style={[sheet.fill, {width: `${done * 100}%`}]} />
      <Copy style={sheet.words}>{label}</Copy>
    </View>
  );
};
