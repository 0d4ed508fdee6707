import {useMemo} from 'react';
import {FigureTable} from '../../components/FigureTable';
import {PlaceRow} from '../../components/sky/PlaceRow';
import {usePlannedDay} from '../../components/sky/usePlannedDay';
import type {Place} from '../../typings/place';
import {DateBar} from './DateBar';
import {moonRows, timelineRows} from './dayRows';
import {text} from './messages';
import {ProTools} from './ProTools';
import {ScrubPanel} from './ScrubPanel';

interface DayPlanProps {
  place: Place;
}

export const DayPlan = ({place}: DayPlanProps) => {
  const planned = usePlannedDay(place);
  const {sky, day, today, tzId} = planned;
  const [timeline, moon] = useMemo(
    () => [timelineRows(sky, day, tzId), moonRows(sky, day, tzId)],
    [sky, day, tzId],
  );
  return (
    <>
      <PlaceRow place={place} day={day} />
      <DateBar day={day} today={today.date} tzId={tzId} />
      <ScrubPanel planned={planned} />
      <ProTools />
      <FigureTable title={text('timeline.title')} rows={timeline} />
      <FigureTable title={text('moon.title')} rows={moon} />
    </>
  );
};
