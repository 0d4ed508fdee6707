import {Text} from 'react-native';
import {GUTTER, themedSheet} from '../../helpers/colours';

interface GroupHeadingProps {
  title: string;
}

const useSheet = themedSheet(colours => ({
  heading: {
    paddingHorizontal: GUTTER,
    paddingVertical: 7,
    backgroundColor: colours.tableHead,
    color: colours.ink,
    fontSize: 14,
    fontWeight: '700',
  },
}));

export const GroupHeading = ({title}: GroupHeadingProps) => (
  <Text role="heading" style={useSheet().heading}>
    {title}
  </Text>
);
