import {nanoid} from '@reduxjs/toolkit';
import {
  inPixels,
  layOutPrint,
  placePhoto,
  STILL_PX,
  THUMBNAIL_PX,
} from '../../core/captures/printLayout';
import {entryFor} from '../../core/captures/setup';
import {keepCapture, type CaptureParts} from '../../store/captureFiles';
import {noticeShown} from '../../store/notice';
import type {Thunk} from '../../store/thunk';
import type {Capture, Footage, FrameSetup, Shot} from '../../typings/capture';
import {FINDER_WORDS} from '../finder/messages';
import {captureText} from './messages';
import {StampMarks} from './StampMarks';

/** An uncropped photo in a temporary file. */
export interface Negative {
  path: string;
  footage: Footage;
}

/** Crops and stamps a negative, or without one stamps a black card. Discards the negative if it fails. */
export const develop =
  (
    setup: FrameSetup,
    negative: Negative | null,
  ): Thunk<Promise<CaptureParts>> =>
  async (dispatch, _, {media, files}) => {
    const footage = negative?.footage ?? null;
    const layout = layOutPrint(setup, footage, FINDER_WORDS);
    const size = inPixels(layout.picture, STILL_PX);
    try {
      const {unstamped, ...print} = await media.print({
        size,
        thumbnailSize: inPixels(layout.picture, THUMBNAIL_PX),
        photo: negative && {
          uri: negative.path,
          ...placePhoto(layout, negative.footage, size),
        },
        artwork: {
          size: layout.picture,
          elements: <StampMarks {...layout} setup={setup} footage={footage} />,
        },
      });
      if (unstamped) {
        dispatch(noticeShown({text: captureText('stamp.failed')}));
      }
      return negative ? {...print, original: negative.path} : print;
    } catch (error) {
      await (negative && files.discard(negative.path));
      throw error;
    }
  };

export const saveShot = (
  shot: Shot,
  takenAt: string,
  parts: CaptureParts,
): Thunk<Promise<void>> => {
  const {setup, photo, clip} = shot;
  const capture = entryFor(setup, {
    id: nanoid(),
    type: clip ? 'video' : 'photo',
    takenAt,
    tooWide: !!layOutPrint(setup, clip ?? photo, FINDER_WORDS).plan.tooWide,
  });
  return keepCapture({capture, shot}, parts);
};

export const savePhoto =
  (
    setup: FrameSetup,
    negative: Negative,
    takenAt: string,
  ): Thunk<Promise<void>> =>
  async dispatch => {
    const parts = await dispatch(develop(setup, negative));
    await dispatch(
      saveShot({setup, photo: negative.footage, clip: null}, takenAt, parts),
    );
  };

/** A file from the system's camera is kept as it came: a stamp would claim a view that it does not show. */
export const saveUnframed = (
  setup: FrameSetup,
  type: Capture['type'],
  path: string,
  takenAt: string,
): Thunk<Promise<void>> => {
  const entry = entryFor(setup, {id: nanoid(), type, takenAt, tooWide: false});
  return keepCapture(
    {capture: {...entry, framing: 'unframed'}, shot: null},
    type === 'photo' ? {still: path} : {clip: path},
  );
};
