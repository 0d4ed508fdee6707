import {Glyph} from '../../components/Glyph';
import {ListRow} from '../../components/lists/ListRow';
import {useColours} from '../../helpers/colours';
import type {Format} from '../../typings/camera';

interface FormatRowProps {
  format: Format;
  onPress: () => void;
}

export const FormatRow = ({format, onPress}: FormatRowProps) => (
  <ListRow
    title={format.cameraName}
    detail={format.modeLabel}
    glyph="videocam-outline"
    badge={
      <Glyph name="chevron-forward" colour={useColours().muted} size={18} />
    }
    onPress={onPress}
  />
);
