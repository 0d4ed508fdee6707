import {View} from 'react-native';
import {GUTTER, themedSheet} from '../helpers/colours';
import {Copy} from './Copy';
import {GroupHeading} from './lists/GroupHeading';

export interface FigureRow {
  label: string;
  /** One per column. */
  values: string[];
}

interface FigureTableProps {
  title: string;
  rows: FigureRow[];
}

const useSheet = themedSheet(colours => ({
  row: {flexDirection: 'row', borderBottomWidth: 1, borderColor: colours.rule},
  label: {
    flex: 1,
    minWidth: 0,
    paddingLeft: GUTTER,
    paddingRight: 8,
    paddingVertical: 9,
    backgroundColor: colours.raised,
    fontSize: 15,
  },
  value: {
    flex: 1,
    minWidth: 0,
    paddingLeft: 8,
    paddingRight: GUTTER,
    paddingVertical: 9,
    textAlign: 'right',
    fontVariant: ['tabular-nums'],
  },
}));

/** A grey-headed table. A screen reader hears each row as "label: value". */
export const FigureTable = ({title, rows}: FigureTableProps) => {
  const sheet = useSheet();
  return (
    <View>
      <GroupHeading title={title} />
      {rows.map(({label, values}, row) => (
        <View
          key={row}
          accessible
          aria-label={`${label}: ${values.join(', ')}`}
          style={sheet.row}>
          <Copy style={sheet.label}>{label}</Copy>
          {values.map((value, column) => (
            <Copy key={column} look="strong" style={sheet.value}>
              {value}
            </Copy>
          ))}
        </View>
      ))}
    </View>
  );
};
