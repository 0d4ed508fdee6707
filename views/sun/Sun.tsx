import {Page} from '../../components/Page';
import {AlertTrouble} from '../../components/sky/AlertTrouble';
import {skyText} from '../../components/sky/messages';
import {useGps} from '../../components/sky/useGps';
import {useSend, useStored} from '../../helpers/state';
import {gpsChosen, locate, selectSunPlace} from '../../store/sun';
import {DayPlan} from './DayPlan';
import {ManualEntry} from './ManualEntry';
import {text} from './messages';
import {ProTools} from './ProTools';

export const Sun = () => {
  const send = useSend();
  const {followsGps, fix, gps} = useStored(state => state.sun);
  const place = useStored(selectSunPlace);
  useGps(followsGps);

  const trouble = gps === 'denied' || gps === 'unavailable' ? gps : undefined;
  return (
    <Page
      title={text('bar.title')}
      actions={[
        {
          glyph: followsGps && fix ? 'navigate' : 'navigate-outline',
          label: text('bar.locate'),
          onPress: () => {
            send(gpsChosen());
            send(locate());
          },
        },
      ]}>
      <AlertTrouble />
      {followsGps && (trouble || !place) && <ManualEntry trouble={trouble} />}
      {place ? (
        <DayPlan
          place={place === fix ? {...fix, name: skyText('place.gps')} : place}
        />
      ) : (
        <ProTools />
      )}
    </Page>
  );
};
