import type {TabEntry} from '../device/ports/navigation';
import {text} from './messages';

const tab = (name: TabEntry['name'], icon: TabEntry['icon']): TabEntry => ({
  name,
  icon,
  title: text(`tab.${name}`),
});

export const TABS = [
  tab('Viewfinder', 'scan'),
  tab('Sun', 'sunny'),
  tab('Calculators', 'calculator'),
  tab('Log', 'film'),
  tab('Kit', 'briefcase'),
];
