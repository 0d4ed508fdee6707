import {useEffect} from 'react';
import {View} from 'react-native';
import type {PhoneLens} from '../../typings/viewfinder';
import type {CameraPort, FeedProps} from '../ports/camera';

const LENS: PhoneLens = {
  id: 'main',
  name: '1×',
  tangent: 1.3,
  aspect: 4 / 3,
  maxZoom: 8,
  trust: 'reported',
};

const GREY = '#678';

const Feed = ({width, height, zoom, onFeed}: FeedProps) => {
  useEffect(() => onFeed({lens: LENS, zoom}), [zoom, onFeed]);
  return <View style={{width, height, backgroundColor: GREY}} />;
};

export const browserCamera: CameraPort = {
  access: async () => 'granted',
  requestAccess: async () => 'granted',
  listLenses: async () => [LENS],
  Feed,
};
