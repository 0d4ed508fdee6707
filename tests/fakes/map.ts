import type {TilesProps} from '../../device/ports/map';

/** `shown` holds the mounted map's props, through which a test moves or presses it. */
export const fakeMap = () => {
  const Tiles = (props: TilesProps) => {
    map.shown = props;
    return null;
  };
  const map = {
    hasKey: true,
    shown: null as TilesProps | null,
    tiles: (): typeof Tiles | null => (map.hasKey ? Tiles : null),
  };
  return map;
};
