import {SKY} from '../../components/sky/skyColours';
import type {PlannedDay} from '../../components/sky/usePlannedDay';
import {degreesText, eventTime} from '../../components/sky/wording';
import {isUpAt} from '../../core/sky/sun';
import {text} from './messages';

export interface Direction {
  label: string;
  azimuth: number;
  colour: string;
  width: number;
  /** For a body that is below the horizon. */
  dashed: boolean;
}

/** Where to look from the pin: at each sunrise and sunset, and at the moon and sun at one instant. */
export const directionsAt = (
  {sky, day, tzId}: PlannedDay,
  instant: number,
): Direction[] => [
  ...sky.sun.risesAndSets.map(({at, rising}) => {
    const event = rising ? 'sunrise' : 'sunset';
    const {azimuth} = sky.sun.track.positionAt(at);
    const label = text(`line.${event}`, {
      time: eventTime(at, day, tzId),
      azimuth: degreesText(azimuth, 0),
    });
    return {label, azimuth, colour: SKY[event], width: 2, dashed: false};
  }),
  ...(['sun', 'moon'] as const).map(body => {
    const {azimuth, elevation} = sky[body].track.positionAt(instant);
    const dashed = !isUpAt(sky[body], instant);
    const label = text(`${dashed ? 'down' : 'line'}.${body}`, {
      azimuth: degreesText(azimuth, 0),
      elevation: degreesText(elevation, 0),
    });
    return {label, azimuth, colour: SKY[body], width: 4, dashed};
  }),
];
