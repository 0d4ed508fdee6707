import {flushSync} from 'react-dom';
import {createRoot} from 'react-dom/client';
import type {Size} from '../../typings/geometry';
import type {Artwork, Print, PrintOrder} from '../ports/media';

const JPEG = {type: 'image/jpeg', quality: 0.9};

const loadImage = async (uri: string): Promise<HTMLImageElement> => {
  const image = new Image();
  image.src = uri;
  await image.decode();
  return image;
};

const artworkUri = ({size, elements}: Artwork, pixels: Size): string => {
  const holder = document.createElement('div');
  const root = createRoot(holder);
  flushSync(() =>
    root.render(
      <svg
        {...pixels}
        viewBox={`0 0 ${size.width} ${size.height}`}
        preserveAspectRatio="none">
        {elements}
      </svg>,
    ),
  );
  const markup = new XMLSerializer().serializeToString(holder.children[0]);
  root.unmount();
  return `data:image/svg+xml,${encodeURIComponent(markup)}`;
};

/** An opaque canvas starts black. */
const blackCanvas = ({width, height}: Size) => {
  const context = new OffscreenCanvas(width, height).getContext('2d', {
    alpha: false,
  }) as OffscreenCanvasRenderingContext2D;
  context.imageSmoothingQuality = 'high';
  return context;
};

export const printOnCanvas = async ({
  size,
  thumbnailSize,
  photo,
  artwork,
}: PrintOrder): Promise<Print> => {
  const whole = blackCanvas(size);
  if (photo) {
    const {crop, into} = photo;
    whole.drawImage(
      await loadImage(photo.uri),
      ...([crop.x, crop.y, crop.width, crop.height] as const),
      ...([into.x, into.y, into.width, into.height] as const),
    );
  }
  whole.drawImage(await loadImage(artworkUri(artwork, size)), 0, 0);
  const small = blackCanvas(thumbnailSize);
  small.drawImage(
    whole.canvas,
    0,
    0,
    thumbnailSize.width,
    thumbnailSize.height,
  );
  const blobs = await Promise.all(
    [whole, small].map(({canvas}) => canvas.convertToBlob(JPEG)),
  );
  const [still, thumbnail] = blobs.map(blob => URL.createObjectURL(blob));
  return {still, thumbnail};
};
