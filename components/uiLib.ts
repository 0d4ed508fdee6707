import './absoluteFill';

export {Drawer, Switch} from 'react-native-ui-lib';
