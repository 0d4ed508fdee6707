import type {CameraModel} from '../../typings/camera';

type ModeRow = [
  id: string,
  label: string,
  sensorWmm: number,
  sensorHmm: number,
  squeeze: number,
  resW: number | null,
  resH: number | null,
  basis?: 'approximate',
];

/** Rigs store these ids, so an id never changes, even when its name does. */
export interface MakerTable {
  maker: string;
  bodies: {
    id: string;
    name: string;
    sameGatesAs?: string[];
    codecs: string[];
    modes: ModeRow[];
  }[];
}

export const expandMaker = ({maker, bodies}: MakerTable): CameraModel[] =>
  bodies.map(body => ({
    id: body.id,
    maker,
    name: body.name,
    sameGatesAs: body.sameGatesAs ?? [],
    modes: body.modes.map(
      ([id, label, sensorWmm, sensorHmm, squeeze, resW, resH, basis]) => ({
        id,
        label,
        sensorWmm,
        sensorHmm,
        squeeze,
        resW,
        resH,
        codecs: body.codecs,
        approximate: basis === 'approximate',
      }),
    ),
  }));
