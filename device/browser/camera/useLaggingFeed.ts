import {useEffect, useEffectEvent, useState, useSyncExternalStore} from 'react';
import {flushSync} from 'react-dom';
import type {FeedState, PhoneLens} from '../../../typings/viewfinder';
import type {FeedProps} from '../../ports/camera';
import {simulator} from '../simulator';

const ZOOM_MS = 100;
const LENS_CHANGE_MS = 300;

/**
 * What the camera is showing, which follows what was asked as late as a phone's does.
 * `lens` is undefined until there is a picture.
 */
export const useLaggingFeed = (
  lens: PhoneLens | undefined,
  {zoom, onFeed}: FeedProps,
): FeedState | null => {
  const [shown, setShown] = useState<FeedState | null>(null);
  const stalled = useSyncExternalStore(
    simulator.subscribe,
    () => simulator.get().cameraStalled,
  );
  const report = useEffectEvent(onFeed);

  useEffect(() => {
    if (!lens || stalled) {
      return;
    }
    const next = {lens, zoom: Math.min(Math.max(zoom, 1), lens.maxZoom)};
    if (shown?.lens === lens && shown.zoom === next.zoom) {
      return;
    }
    // One commit changes the picture and whatever is drawn from the report.
    const arrive = () =>
      flushSync(() => {
        setShown(next);
        report(next);
      });
    const lagMs = shown?.lens === lens ? ZOOM_MS : LENS_CHANGE_MS;
    const timer = setTimeout(arrive, shown ? lagMs : 0);
    return () => clearTimeout(timer);
  }, [lens, zoom, stalled, shown]);

  useEffect(() => () => report(null), []);
  return shown;
};
