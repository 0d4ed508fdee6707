import './absoluteFill';
// Each part is imported by its own path, since the library's index adds over 300 modules to the bundle.
import ThemeManager from 'react-native-ui-lib/src/style/themeManager';

// Drawer draws its actions late, after a browser has already measured them as empty.
ThemeManager.setComponentForcedTheme('View', {renderDelay: 0});

export {default as Drawer} from 'react-native-ui-lib/src/components/drawer';
export {default as Switch} from 'react-native-ui-lib/src/components/switch';
