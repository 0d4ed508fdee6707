/** Metres right of the camera, above the ground and ahead of the camera. */
export type Spot = [right: number, up: number, ahead: number];

export const LENS_HEIGHT_M = 1.6;
export const UNITS_PER_TANGENT = 1000;
/** The picture is square, and reaches a tangent of 1.4 on every side of the axis. */
export const PICTURE_SIDE = 2800;

const HAZE = '#e9b99c';
const HAZE_DEPTH_M = 170;

const project = ([right, up, ahead]: Spot): number[] =>
  [right, LENS_HEIGHT_M - up].map(side => (side / ahead) * UNITS_PER_TANGENT);

export const polygon = (fill: string, corners: Spot[]): string =>
  `<path fill="${fill}" d="M${corners.map(project).join(' ')}Z"/>`;

/** Stands a flat drawing square to the camera. Its units are metres, and its y runs up from the ground. */
export const flatAt = (
  right: number,
  ahead: number,
  parts: string[],
): string => {
  const scale = UNITS_PER_TANGENT / ahead;
  const origin = project([right, 0, ahead]);
  return `<g transform="matrix(${scale} 0 0 ${-scale} ${origin})">${parts.join(
    '',
  )}</g>`;
};

export const shape = (fill: string, path: string): string =>
  `<path fill="${fill}" d="${path}"/>`;

export const line = (colour: string, width: number, path: string): string =>
  `<path fill="none" stroke="${colour}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round" d="${path}"/>`;

export const box = (
  fill: string,
  x: number,
  y: number,
  width: number,
  height: number,
): string => shape(fill, `M${x} ${y}h${width}v${height}h${-width}Z`);

export const oval = (
  fill: string,
  x: number,
  y: number,
  rx: number,
  ry = rx,
): string =>
  `<ellipse fill="${fill}" cx="${x}" cy="${y}" rx="${rx}" ry="${ry}"/>`;

export const blend = (from: string, to: string, share: number): string => {
  const channel = (colour: string, at: number) =>
    parseInt(colour.slice(at, at + 2), 16);
  const mixed = [1, 3, 5].map(at =>
    Math.round(channel(from, at) * (1 - share) + channel(to, at) * share)
      .toString(16)
      .padStart(2, '0'),
  );
  return `#${mixed.join('')}`;
};

/** A colour as it looks through this much evening air. */
export const hazed = (colour: string, ahead: number): string =>
  blend(colour, HAZE, 1 - Math.exp(-ahead / HAZE_DEPTH_M));

export const series = (
  count: number,
  draw: (index: number) => string | string[],
): string[] => Array.from({length: count}, (_, index) => draw(index)).flat();
