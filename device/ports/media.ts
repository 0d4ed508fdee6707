import type {ComponentType, ReactNode} from 'react';
import type {PhotoPlacement} from '../../typings/capture';
import type {Size} from '../../typings/geometry';

/** SVG elements on a transparent ground of `size`, which is stretched over the whole print. */
export interface Artwork {
  size: Size;
  elements: ReactNode;
}

/** Sizes are whole pixels. */
export interface PrintOrder {
  size: Size;
  thumbnailSize: Size;
  /** Without one, and around one that is too small, the ground is black. */
  photo: (PhotoPlacement & {uri: string}) | null;
  artwork: Artwork;
}

/** The paths of two temporary JPEG files. */
export interface Print {
  still: string;
  thumbnail: string;
  /** The artwork could not be drawn, so they hold the cropped photo alone. */
  unstamped?: boolean;
}

export interface ClipPlayerProps extends Size {
  uri: string;
  paused: boolean;
  /** `fraction` runs from 0 to 1, again and again: a clip loops. */
  onProgress: (fraction: number) => void;
  onError: (error: unknown) => void;
}

export interface MediaPort {
  /** Leaves no file behind when it rejects. */
  print(order: PrintOrder): Promise<Print>;
  /** Shows nothing, but a phone draws artwork only in a mounted view: `print` waits a while for one of these to be on screen. */
  ArtworkHost: ComponentType;
  /** Fits the whole clip in `width` by `height`. */
  ClipPlayer: ComponentType<ClipPlayerProps>;
  /** Opens the system's own camera, for a temporary file's path. Null if the user backs out. */
  openSystemCamera(type: 'photo' | 'video'): Promise<string | null>;
}
