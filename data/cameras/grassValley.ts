import type {MakerTable} from './table';

export const grassValley: MakerTable = {
  maker: 'Grass Valley',
  bodies: [
    {
      id: 'grass-valley-viper-filmstream',
      name: 'Viper FilmStream',
      codecs: [],
      modes: [['hd', 'HD', 9.59, 5.39, 1, 1920, 1080]],
    },
  ],
};
