// Reduces city-timezones to data/places/towns.ts. Run it with `npx tsx scripts/buildPlaces.ts`.
import lookUpZone from '@photostructure/tz-lookup';
import {cityMapping, type CityData} from 'city-timezones';
import {writeFileSync} from 'node:fs';
import path from 'node:path';
import {foldName, shortenWords} from '../core/geo/findPlaces';

/** Zones that the source lacks, or that have changed since it was made. */
const CORRECTED_ZONES: Record<string, string> = {
  'Ascension|MX': 'America/Ciudad_Juarez',
  'Ciudad Juárez|MX': 'America/Ciudad_Juarez',
  'Cochrane|CL': 'America/Coyhaique',
  'Coihaique|CL': 'America/Coyhaique',
  'Ittoqqortoormiit|GL': 'America/Scoresbysund',
  'Oymyakon|RU': 'Asia/Ust-Nera',
  'Puerto Aisen|CL': 'America/Coyhaique',
  'Puerto Heath|BO': 'America/La_Paz',
  'Puerto Natales|CL': 'America/Punta_Arenas',
  'Puerto Williams|CL': 'America/Punta_Arenas',
  'Punta Arenas|CL': 'America/Punta_Arenas',
  'Rio Verde|CL': 'America/Punta_Arenas',
  'San Juan del Sur|NI': 'America/Managua',
  "Villa O'Higgins|CL": 'America/Coyhaique',
};

const OTHER_COUNTRY_NAMES: Record<string, string> = {
  AE: 'UAE',
  GB: 'UK England Scotland Wales Britain',
  US: 'USA',
};

const zoneOf = ({city, iso2, province, timezone, lat, lng}: CityData) => {
  // The source spreads Xinjiang's local time over Tibet, Qinghai, Gansu and Guangdong.
  const beijingTime = iso2 === 'CN' && !province.startsWith('Xinjiang');
  return (
    CORRECTED_ZONES[`${city}|${iso2}`] ??
    (beijingTime ? 'Asia/Shanghai' : timezone || lookUpZone(lat, lng))
  );
};

const searchWords = (text: string) => shortenWords(foldName(text));

const rowOf = (town: CityData): string => {
  const {city, city_ascii, province, country, iso2, state_ansi} = town;
  const isReadable = !province.includes('?');
  const key = searchWords(city);
  const others = [city_ascii, province, country, iso2, state_ansi];
  const around = new Set(
    searchWords([...others, OTHER_COUNTRY_NAMES[iso2]].join(' ')).split(' '),
  );
  return [
    city,
    [isReadable && province !== city && province, country]
      .filter(Boolean)
      .join(', '),
    Number(town.lat.toFixed(3)),
    Number(town.lng.toFixed(3)),
    zoneOf(town),
    key,
    [...around].filter(word => !key.split(' ').includes(word)).join(' '),
  ].join('|');
};

const rows = [...cityMapping]
  .sort((a, b) => b.pop - a.pop)
  .map(town => rowOf(town).replace(/`/g, '’'));

writeFileSync(
  path.join(__dirname, '../data/places/towns.ts'),
  `// Written by scripts/buildPlaces.ts from city-timezones (MIT, Kevin Roberts). Largest town first.
// name|region|latitude|longitude|time zone|folded name|other folded words
export const TOWN_ROWS: string = \`${rows.join('\n')}\`;
`,
);
