import {captureText} from '../../../components/captures/messages';
import {
  develop,
  savePhoto,
  saveShot,
  saveUnframed,
  type Negative,
} from '../../../components/captures/saveCapture';
import {footageOf} from '../../../core/captures/footage';
import type {ClipRecording, FeedHandle} from '../../../device/ports/camera';
import type {Device} from '../../../device/ports/device';
import type {Thunk} from '../../../store/thunk';
import type {Capture, FrameSetup} from '../../../typings/capture';
import type {FeedState} from '../../../typings/viewfinder';
import {text} from './messages';

/** A camera that is standing still on a known view. */
export interface Aim {
  camera: FeedHandle;
  feed: FeedState;
  setup: FrameSetup;
}

/** Gives what to tell the user, or null when all went as expected. Never rejects. */
export type Shooting = Thunk<Promise<string | null>>;

const timeNow = ({clock}: Device): string =>
  new Date(clock.now()).toISOString();

const excuse =
  <Outcome>({telemetry}: Device, outcome: Outcome) =>
  (error: unknown): Outcome => {
    telemetry.recordError(error);
    return outcome;
  };

const expose = async ({camera, feed}: Aim): Promise<Negative> => {
  const file = await camera.takePhoto();
  return {path: file.path, footage: footageOf(file, feed)};
};

/** `release` is called once the camera is free again, while the saving goes on. */
export const shootPhoto =
  (aim: Aim, release: () => void): Shooting =>
  async (dispatch, _, device) => {
    const takenAt = timeNow(device);
    const negative = await expose(aim).catch(excuse(device, null));
    release();
    return negative
      ? dispatch(savePhoto(aim.setup, negative, takenAt)).then(
          () => null,
          excuse(device, captureText('save.failed')),
        )
      : text('photo.failed');
  };

/** Made as the clip begins, while the app is still in front. A clip matters more than its still, which can be a bare stamp. */
const makeStill = (device: Device, aim: Aim) =>
  expose(aim)
    .then(async negative => ({
      photo: negative.footage,
      parts: await develop(device, aim.setup, negative),
    }))
    .catch(async () => ({
      photo: null,
      parts: await develop(device, aim.setup, null),
    }))
    .catch(excuse(device, null));

export interface ClipControls {
  onStart(recording: ClipRecording): void;
  /** Whether the user has asked it to stop. */
  stopped(): boolean;
  release(): void;
}

export const shootClip =
  (aim: Aim, {onStart, stopped, release}: ClipControls): Shooting =>
  async (dispatch, _, device) => {
    const takenAt = timeNow(device);
    const making = makeStill(device, aim);
    const record = async () => {
      const recording = aim.camera.startClip();
      onStart(recording);
      return recording.finished;
    };
    const file = await record().catch(excuse(device, undefined));
    const cutShort = !stopped();
    release();

    const still = await making;
    const parts = {...still?.parts, ...(file && {clip: file.path})};
    if (!file || !still) {
      await Promise.all(Object.values(parts).map(device.files.discard));
      return text(file === null ? 'clip.neverBegan' : 'clip.failed');
    }
    const shot = {
      setup: aim.setup,
      photo: still.photo,
      clip: footageOf(file, aim.feed),
    };
    const remarks = [
      ...(cutShort ? [text('clip.cutShort')] : []),
      ...(file.hasSound ? [] : [text('clip.silent')]),
    ];
    return dispatch(saveShot(shot, takenAt, parts)).then(
      () => remarks.join(' ') || null,
      excuse(device, text('clip.failed')),
    );
  };

/** For when the viewfinder's own camera has failed. */
export const shootUnframed =
  (setup: FrameSetup, type: Capture['type']): Shooting =>
  async (dispatch, _, device) => {
    const path = await device.media
      .openSystemCamera(type)
      .catch(excuse(device, undefined));
    if (!path) {
      return path === null ? null : text('unframed.failed');
    }
    return dispatch(saveUnframed(setup, type, path, timeNow(device))).then(
      () => text('unframed.saved'),
      excuse(device, captureText('save.failed')),
    );
  };
