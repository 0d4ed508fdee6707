import type {Capture} from '../../typings/capture';

/** The files that a capture can have. */
export const keptNames = (id: string) => ({
  record: `${id}.json`,
  /** Cropped and stamped. */
  still: `${id}.jpg`,
  thumbnail: `${id}.thumb.jpg`,
  original: `${id}.original.jpg`,
  clip: `${id}.mp4`,
});

export type KeptRole = keyof ReturnType<typeof keptNames>;

export const ownerOf = (name: string): string => name.split('.')[0];

/** An unframed photo is small enough to be its own thumbnail, and an unframed clip has none. */
export const thumbnailOf = ({id, type, framing}: Capture): string | null => {
  const {thumbnail, still} = keptNames(id);
  if (framing !== 'unframed') {
    return thumbnail;
  }
  return type === 'photo' ? still : null;
};
