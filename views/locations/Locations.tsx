import {ListPage} from '../../components/lists/ListPage';
import {LIMITS} from '../../core/limits';
import {useNavigator} from '../../helpers/navigation';
import {useProGate} from '../../helpers/pro';
import {useStored} from '../../helpers/state';
import {selectSunPlace} from '../../store/sun';
import {AlertStatus} from './AlertStatus';
import {LocationRow} from './LocationRow';
import {text} from './messages';
import {useDeleteLocation} from './useDeleteLocation';

export const Locations = () => {
  const {open} = useNavigator();
  const {withPro} = useProGate();
  const items = useStored(state => state.locations.items);
  const place = useStored(selectSunPlace);
  return (
    <ListPage
      title={text('bar.title')}
      items={items}
      limit={LIMITS.locations}
      renderRow={location => <LocationRow location={location} />}
      empty={{
        glyph: 'bookmarks-outline',
        title: text('empty.title'),
        detail: text('empty.detail'),
      }}
      add={{
        title: text('action.add'),
        onPress: () =>
          withPro('locations', () => open('LocationEditor', place ?? {})),
      }}
      onDelete={useDeleteLocation()}
      footer={<AlertStatus />}
    />
  );
};
