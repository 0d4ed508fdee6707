import {View} from 'react-native';
import type {MediaPort, PrintOrder} from '../../device/ports/media';
import type {FakeFiles} from './files';

export interface FakeMedia extends MediaPort {
  /** Oldest first. */
  printed: PrintOrder[];
  /** What the user does in the system's camera. */
  systemCamera: 'shoots' | 'backs out' | 'fails';
}

export const fakeMedia = (files: FakeFiles): FakeMedia => {
  const media: FakeMedia = {
    printed: [],
    systemCamera: 'shoots',
    print: async order => {
      const still = files.create('still', 'jpg');
      try {
        const thumbnail = files.create('thumbnail', 'jpg');
        media.printed.push(order);
        return {still, thumbnail};
      } catch (error) {
        await files.discard(still);
        throw error;
      }
    },
    ArtworkHost: () => null,
    ClipPlayer: props => <View testID="clip-player" {...props} />,
    openSystemCamera: async type => {
      if (media.systemCamera === 'fails') {
        throw new Error('camera_unavailable');
      }
      return media.systemCamera === 'shoots'
        ? files.create(`system ${type}`, type === 'photo' ? 'jpg' : 'mp4')
        : null;
    },
  };
  return media;
};
