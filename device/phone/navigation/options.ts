import type {Options} from 'react-native-navigation';
import type {TabEntry} from '../../ports/navigation';

const BLACK = '#000000';
const AMBER = '#ffc107';
const GREY = '#b3b3b3';
const TAB_TEXT_SIZE = 12;

// Outline, then filled. Drawn by scripts/drawIcons.js.
const ICONS: Record<TabEntry['icon'], [number, number]> = {
  scan: [require('./icons/scan-outline.png'), require('./icons/scan.png')],
  sunny: [require('./icons/sunny-outline.png'), require('./icons/sunny.png')],
  calculator: [
    require('./icons/calculator-outline.png'),
    require('./icons/calculator.png'),
  ],
  film: [require('./icons/film-outline.png'), require('./icons/film.png')],
  briefcase: [
    require('./icons/briefcase-outline.png'),
    require('./icons/briefcase.png'),
  ],
};

export const DEFAULT_OPTIONS: Options = {
  // Screens draw their own top bar from the top of the display, as keyboard avoidance assumes.
  topBar: {visible: false},
  statusBar: {style: 'light', drawBehind: true, backgroundColor: 'transparent'},
  navigationBar: {backgroundColor: BLACK},
  layout: {
    orientation: ['portrait', 'landscape'],
    backgroundColor: BLACK,
    componentBackgroundColor: BLACK,
  },
  bottomTabs: {
    backgroundColor: BLACK,
    barStyle: 'black',
    drawBehind: false,
    titleDisplayMode: 'alwaysShow',
    tabsAttachMode: 'onSwitchToTab',
  },
  // An iOS sheet can be swiped away with its typed text, and leaves the camera under it running.
  modalPresentationStyle: 'fullScreen' as Options['modalPresentationStyle'],
  modal: {swipeToDismiss: false},
};

export const tabOptions = ({title, icon}: TabEntry): Options => ({
  bottomTab: {
    text: title,
    icon: ICONS[icon][0],
    selectedIcon: ICONS[icon][1],
    iconColor: GREY,
    textColor: GREY,
    selectedIconColor: AMBER,
    selectedTextColor: AMBER,
    fontSize: TAB_TEXT_SIZE,
    selectedFontSize: TAB_TEXT_SIZE,
  },
});
