import fc from 'fast-check';
import {
  formatCoordinates,
  readCoordinate,
  readCoordinates,
} from '../../core/geo/coordinates';
import {findZones} from '../../core/geo/findPlaces';
import {toCoordinates, toPoint} from '../../core/geo/mercator';
import {listTowns, zoneAt} from '../../data/places/places';
import {createPlaceSearch} from '../../device/local/placeSearch';
import {fakeNetwork} from '../fakes/network';

const expectAt = (where, lat, lon) => {
  expect(where.lat).toBeCloseTo(lat, 3);
  expect(where.lon).toBeCloseTo(lon, 3);
};

describe('typed coordinates', () => {
  test.each([
    '-33.92, 18.42',
    '−33.92,18.42',
    '  -33.92   18.42 ',
    '-33.92\t+18.42',
    '-33,92 18,42',
    '-33,92, 18,42',
    '-33,92; 18,42',
    '-33,92,18,42',
    '-33.920 / 18.420',
    '(-33.92, 18.42)',
    'geo:-33.92,18.42',
    '33.92° S, 18.42° E',
    '33.92S18.42E',
    'S33.92 E18.42',
    '18.42 E 33.92 S',
    '33.92 south, 18.42 east',
    '-33.92 S, 18.42 E',
    'lat: -33.92, lng: 18.42',
    'Longitude 18.42 Latitude -33.92',
    '33°55′12″S 18°25′12″E',
    '33°55\'12.0"S, 18°25\'12.0"E',
    '33º 55’ 12” S 18º 25’ 12” E',
    '33 55 12 S 18 25 12 E',
    'S 33° 55.2 E 18° 25.2',
    '33°55,2′S 18°25,2′E',
    '-33:55:12, 18:25:12',
    '-33°55′12″ 18°25′12″',
    '－３３．９２，１８．４２',
  ])('%s is Cape Town', typed => {
    expectAt(readCoordinates(typed).value, -33.92, 18.42);
  });

  test.each([
    ['33°55′S 18°25′E', -33.9167, 18.4167],
    ['78,15', 78, 15],
    ['51°30′N -0°7′30″', 51.5, -0.125],
    ['48.856 2.352', 48.856, 2.352],
  ])('%s', (typed, lat, lon) => {
    expectAt(readCoordinates(typed).value, lat, lon);
  });

  test.each([
    ['', 'empty'],
    ['Cape Town', 'unreadable'],
    ['33.92', 'unreadable'],
    ['33°75′S 18°25′E', 'unreadable'],
    ['48,5,2', 'ambiguous'],
    ['33 55 18 25', 'ambiguous'],
    ['33 N 18 S', 'wrongAxis'],
    ['-118.24, 34.05', 'latRange'],
    ['34, 190', 'lonRange'],
    ['1 '.repeat(5000), 'unreadable'],
  ])('problem %#', (typed, problem) => {
    expect(readCoordinates(typed)).toEqual({problem});
  });

  test('one field reads one angle, for its own axis', () => {
    expect(readCoordinate('78,15', 'lat')).toEqual({value: 78.15});
    expect(readCoordinate('118°15′ W', 'lon')).toEqual({value: -118.25});
    expect(readCoordinate('18 E', 'lat')).toEqual({problem: 'wrongAxis'});
    expect(readCoordinate('91', 'lat')).toEqual({problem: 'latRange'});
  });

  test('what the app prints reads back', () => {
    const within = most => fc.double({min: -most, max: most, noNaN: true});
    fc.assert(
      fc.property(within(90), within(180), (lat, lon) =>
        expectAt(
          readCoordinates(formatCoordinates({lat, lon})).value,
          lat,
          lon,
        ),
      ),
    );
  });
});

describe('place search', () => {
  const network = fakeNetwork();
  const {search} = createPlaceSearch(network);

  test.each([
    ['TROMSO', 'Tromsø', 'Europe/Oslo'],
    ['reykjavik ', 'Reykjavík', 'Atlantic/Reykjavik'],
    ['São Paulo', 'Sao Paulo', 'America/Sao_Paulo'],
    ['Łódź', 'Lódz', 'Europe/Warsaw'],
    ['london', 'London', 'Europe/London'],
    ['London, Ontario', 'London', 'America/Toronto'],
    ['portland me', 'Portland', 'America/New_York'],
    ['saint petersburg usa', 'St. Petersburg', 'America/New_York'],
    ['cape t', 'Cape Town', 'Africa/Johannesburg'],
    ['lhasa', 'Lhasa', 'Asia/Shanghai'],
  ])('%s finds %s', async (query, name, tzId) => {
    expect((await search(query))[0]).toMatchObject({name, tzId});
  });

  test('nonsense finds nothing', async () => {
    for (const query of ['', ' ', '.*', 'zzzz', 'a '.repeat(5000)]) {
      expect(await search(query)).toEqual([]);
    }
  });

  test('offline, only coordinates are found', async () => {
    network.setOnline(false);
    expect(await search('London')).toEqual([]);
    expect(await search('78, 15')).toEqual([
      {name: '', lat: 78, lon: 15, tzId: 'Arctic/Longyearbyen'},
    ]);
  });
});

test('every town has coordinates and a zone that exists', () => {
  const towns = listTowns();
  expect(towns.length).toBeGreaterThan(7000);
  expect(
    towns.filter(
      ({lat, lon}) => !(Math.abs(lat) <= 90 && Math.abs(lon) <= 180),
    ),
  ).toEqual([]);
  for (const timeZone of new Set(towns.map(({tzId}) => tzId))) {
    expect(() => new Intl.DateTimeFormat('en', {timeZone})).not.toThrow();
  }
});

test('a town that the coarse lookup puts over the date line keeps its zone', () => {
  expect(zoneAt({lat: -14.2781, lon: -170.7025})).toBe('Pacific/Pago_Pago');
});

test('a zone is found by a town or by its own name', () => {
  const first = query => findZones(listTowns(), query)[0].tzId;
  expect(first('bergen')).toBe('Europe/Oslo');
  expect(first('America/Los_Angeles')).toBe('America/Los_Angeles');
});

test('the map projection matches Google’s worked example, and crosses the date line', () => {
  const size = {width: 256, height: 256};
  const chicago = toPoint(
    {lat: 41.85, lon: -87.65},
    {lat: 0, lon: 0, zoom: 0},
    size,
  );
  expect(chicago.x).toBeCloseTo(65.671, 3);
  expect(chicago.y).toBeCloseTo(95.175, 3);

  const fiji = {lat: -17, lon: 179.9, zoom: 8};
  const point = toPoint({lat: -16.8, lon: -179.9}, fiji, size);
  expect(point.x).toBeCloseTo(128 + 36.41, 1);
  expectAt(toCoordinates(point, fiji, size), -16.8, -179.9);
});
