import './absoluteFill';
import {ThemeManager} from 'react-native-ui-lib';

// Drawer draws its actions late, after a browser has already measured them as empty.
ThemeManager.setComponentForcedTheme('View', {renderDelay: 0});

export {Drawer, Switch} from 'react-native-ui-lib';
