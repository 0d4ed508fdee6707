import {useEffect, useState} from 'react';
import {timecodeAt} from '../../core/log/wallClock';
import type {TimecodeRate} from '../../core/timecode/rates';
import {FIXED} from '../../helpers/colours';
import {useDevice} from '../../helpers/device';
import {useOnShow} from '../../helpers/navigation';
import {SlateFigure} from './SlateFigure';

interface RunningTimecodeProps {
  rate: TimecodeRate;
}

/** Keeps the ticking to itself. It runs, and holds the screen awake, only while it shows. */
export const RunningTimecode = ({rate}: RunningTimecodeProps) => {
  const {clock, system} = useDevice();
  const showing = useOnShow();
  const [timecode, setTimecode] = useState(() => timecodeAt(clock.now(), rate));

  useEffect(() => {
    if (!showing) {
      return;
    }
    let shown: string;
    let frame: number;
    const tick = () => {
      const next = timecodeAt(clock.now(), rate);
      if (next !== shown) {
        shown = next;
        setTimecode(next);
      }
      frame = requestAnimationFrame(tick);
    };
    tick();
    const letSleep = system.keepAwake();
    return () => {
      cancelAnimationFrame(frame);
      letSleep();
    };
  }, [clock, system, showing, rate]);

  return <SlateFigure value={timecode} colour={FIXED.amber} />;
};
