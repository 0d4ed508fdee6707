import {defineTexts} from '../../helpers/texts';

export const text = defineTexts('map', {
  'bar.title': 'Map Planner',
  'search.label': 'Search for a town, or type coordinates',
  'search.placeholder': 'Town or coordinates',
  'search.none':
    'No town of that name is listed. Try a larger one nearby, or coordinates such as −33.92, 18.42.',
  'search.offline': 'Coordinates such as −33.92, 18.42 still move the pin.',
  'search.coordinates': 'Move the pin here',
  'banner.offline': 'Offline, search unavailable',
  'ground.plain': 'North. No map tiles here',
  'map.pin': 'Pin. Drag to move it',
  'map.zoomIn': 'Zoom in',
  'map.zoomOut': 'Zoom out',
  'map.centre': 'Centre on the pin',
  'line.sunrise': 'Sunrise {time}, {azimuth}',
  'line.sunset': 'Sunset {time}, {azimuth}',
  'line.sun': 'Sun {azimuth}, {elevation} high',
  'line.moon': 'Moon {azimuth}, {elevation} high',
  'down.sun': 'Sun {azimuth}, down',
  'down.moon': 'Moon {azimuth}, down',
});
