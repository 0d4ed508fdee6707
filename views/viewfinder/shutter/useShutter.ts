import {useEffect, useRef, useState, type RefObject} from 'react';
import {useCaptureGate} from '../../../components/captures/useCaptureGate';
import {setupOf} from '../../../core/captures/setup';
import type {ClipRecording, FeedHandle} from '../../../device/ports/camera';
import {useDevice} from '../../../helpers/device';
import {useLatest} from '../../../helpers/latest';
import {useSend} from '../../../helpers/state';
import {noticeShown} from '../../../store/notice';
import type {Capture} from '../../../typings/capture';
import type {FeedState, Scene} from '../../../typings/viewfinder';
import {text} from './messages';
import {shootClip} from './shootClip';
import {shootPhoto, shootUnframed, type Aim} from './shooting';

interface LiveView {
  scene: Scene;
  cameraName: string;
  modeLabel: string;
  /** Calibrated. Null until the camera has caught up with the lens and zoom asked of it. */
  feed: FeedState | null;
}

export interface ShutterLinks {
  feed: RefObject<FeedHandle | null>;
  /** What the viewfinder shows at this moment. */
  currentShot: () => LiveView;
  /** True when there is no camera session to shoot from. */
  failed: boolean;
  /** While busy, the lens, the phone lens and its zoom stay as they are. */
  onBusy: (busy: boolean) => void;
}

/** One use of the shutter, from the press until the camera is free. */
interface Exposure {
  type: Capture['type'];
  stopped: boolean;
  recording?: ClipRecording;
}

export interface ShutterControls {
  taking: Capture['type'] | null;
  /** Does nothing while the camera is in use. */
  start(type: Capture['type']): void;
  stopClip(): void;
}

const POLL_MS = 25;
const MOST_POLLS = 120;

export const useShutter = ({
  feed,
  currentShot,
  failed,
  onBusy,
}: ShutterLinks): ShutterControls => {
  const {system} = useDevice();
  const send = useSend();
  const withRoom = useCaptureGate();
  const current = useRef<Exposure | null>(null);
  const [exposure, setExposure] = useState<Exposure | null>(null);

  const hold = (next: Exposure | null) => {
    current.current = next;
    setExposure(next);
    onBusy(!!next);
  };
  const tell = (words: string | null) =>
    words && send(noticeShown({text: words}));

  /** A picture taken while the camera is still zooming would have an unknown scale. */
  const steadyAim = async (): Promise<Aim | null> => {
    for (let polls = 0; feed.current && polls < MOST_POLLS; polls++) {
      const view = currentShot();
      if (view.feed) {
        return {
          camera: feed.current,
          feed: view.feed,
          setup: setupOf(view.scene, view),
        };
      }
      await new Promise<void>(resolve => setTimeout(resolve, POLL_MS));
    }
    return null;
  };

  const shoot = useLatest(async (begun: Exposure) => {
    const release = () => hold(null);
    const aim = await steadyAim();
    if (!aim) {
      release();
      return tell(text('camera.notReady'));
    }
    system.hapticTick();
    const shooting =
      begun.type === 'photo'
        ? shootPhoto(aim, release)
        : shootClip(aim, {
            onStart: recording => {
              begun.recording = recording;
              if (begun.stopped) {
                recording.stop();
              }
            },
            stopped: () => begun.stopped,
            release,
          });
    tell(await send(shooting));
  });

  // Only once the viewfinder has drawn itself as busy is its view the one to shoot.
  useEffect(() => {
    if (exposure) {
      shoot(exposure);
    }
  }, [exposure, shoot]);

  return {
    taking: exposure?.type ?? null,
    start: type =>
      withRoom(() => {
        if (failed) {
          const view = currentShot();
          send(shootUnframed(setupOf(view.scene, view), type)).then(tell);
        } else if (!current.current) {
          hold({type, stopped: false});
        }
      }),
    stopClip: () => {
      if (current.current?.type === 'video') {
        current.current.stopped = true;
        current.current.recording?.stop();
      }
    },
  };
};
