import { countryNames, divisions, worldCities, type WorldCity } from './gazetteer.ts';

/** Lower case without accents, apostrophes or points: "Xi'an" is "xian", "D.C." is "dc". */
function wordsOf(text: string): string[] {
  const plain = text.normalize('NFD').replace(/[\u0300-\u036f'’.]/g, '');
  return plain.toLowerCase().match(/[a-z0-9]+/g) ?? [];
}

const fold = (text: string): string => wordsOf(text).join(' ');

const OTHER_NAMES: Record<string, string[]> = {
  'new york city': ['new york', 'nyc'],
  washington: ['washington dc'],
  koln: ['cologne'],
  bengaluru: ['bangalore'],
  'ho chi minh city': ['ho chi minh', 'saigon'],
  macau: ['macao'],
};

const OTHER_COUNTRY_NAMES: Record<string, string> = {
  US: 'usa|united states of america',
  GB: 'uk|england|scotland|wales',
  CN: 'prc|pr china',
  HK: 'china|sar',
  MO: 'china|sar',
  KR: 'korea',
  AE: 'uae',
  TR: 'turkey',
};

/** Where a state follows the city by custom. Keys are the country and GeoNames' region code. */
// prettier-ignore
const STATES: Record<string, string> = {
  USAZ: 'arizona', USCA: 'california', USCO: 'colorado', USFL: 'florida', USGA: 'georgia',
  USHI: 'hawaii', USIL: 'illinois', USIN: 'indiana', USKS: 'kansas', USKY: 'kentucky',
  USLA: 'louisiana', USMA: 'massachusetts', USMD: 'maryland', USMI: 'michigan', USMN: 'minnesota',
  USMO: 'missouri', USNC: 'north carolina', USNE: 'nebraska', USNM: 'new mexico', USNV: 'nevada',
  USNY: 'new york', USOH: 'ohio', USOK: 'oklahoma', USOR: 'oregon', USPA: 'pennsylvania',
  USTN: 'tennessee', USTX: 'texas', USVA: 'virginia', USWA: 'washington', USWI: 'wisconsin',
  CA01: 'ab|alberta', CA02: 'bc|british columbia', CA03: 'mb|manitoba', CA08: 'on|ontario',
  CA10: 'qc|quebec', AU01: 'act', AU02: 'nsw|new south wales', AU04: 'qld|queensland',
  AU05: 'sa|south australia', AU07: 'vic|victoria', AU08: 'wa|western australia',
};

/** By the first two digits of a division's code. */
// prettier-ignore
const PROVINCES: Record<string, string> = {
  13: 'hebei', 14: 'shanxi', 15: 'inner mongolia', 21: 'liaoning', 22: 'jilin', 23: 'heilongjiang',
  32: 'jiangsu', 33: 'zhejiang', 34: 'anhui', 35: 'fujian', 36: 'jiangxi', 37: 'shandong',
  41: 'henan', 42: 'hubei', 43: 'hunan', 44: 'guangdong', 45: 'guangxi', 46: 'hainan',
  51: 'sichuan', 52: 'guizhou', 53: 'yunnan', 54: 'tibet', 61: 'shaanxi', 62: 'gansu',
  63: 'qinghai', 64: 'ningxia', 65: 'xinjiang',
};

const MOST_WORDS_IN_A_NAME = 4;

/** Before a city's name, these make it another town's: New London, West Sacramento. */
const NAME_PREFIX =
  /^(?:new|north|south|east|west|port|fort|lake|mount|saint|st|san|de|of|rue|via)$/;

const byName = new Map<string, WorldCity[]>();
for (const city of worldCities) {
  for (const name of [fold(city.name), ...(OTHER_NAMES[fold(city.name)] ?? [])]) {
    byName.set(name, [...(byName.get(name) ?? []), city]);
  }
}

/** Whether the words after the city's name are its own state and country, and nothing else. */
function fits(city: WorldCity, after: string): boolean {
  const { country, region } = city;
  const states = [
    STATES[country + region],
    country === 'US' && region.toLowerCase(),
    divisions.has(Number(region)) && PROVINCES[region.slice(0, 2)],
  ];
  const countries = [fold(countryNames[country] ?? ''), OTHER_COUNTRY_NAMES[country]];
  const anyOf = (names: unknown[]): RegExp =>
    new RegExp(`\\b(?:${names.filter(Boolean).join('|') || '$^'})\\b`, 'g');
  const stateless = after.replace(anyOf(states), '');
  const rest = stateless.replace(anyOf([...countries.reverse(), country === 'US' && 'us']), '');
  // A shared name needs its state where states are known, and else its country.
  const isPinned = states.some(Boolean) ? stateless !== after : rest !== after;
  return (
    rest.replace(anyOf(['city', 'shi', 'province']), '').trim() === '' && (isPinned || !city.shared)
  );
}

/** After a town's name, as opposed to a street's or a borough's, "New York" is the state. */
function isUpstate(text: string): boolean {
  const phrases = text.split(',').map(fold);
  const town = phrases[phrases.findIndex((phrase) => /^new york(?: \d+)*$/.test(phrase)) - 1];
  const isInTheCity = /\d|\b(?:st|street|ave|avenue|broadway|manhattan|brooklyn|queens|bronx)$/;
  return town !== undefined && !isInTheCity.test(town) && !/\bNY\b/.test(text);
}

/**
 * The city that ends the address, ahead of only its own state, postcode and country. So Nanjing
 * Road is not Nanjing, and Paris, Texas is not Paris.
 */
export function findWorldCity(text: string): WorldCity | null {
  if (isUpstate(text)) return null;
  const phrases = text.split(/[,;\n]/).map(wordsOf);
  // Postcodes and door numbers have digits; no name does.
  const words = phrases.flatMap((phrase) =>
    phrase.flatMap((word, index) => (/\d/.test(word) ? [] : { word, before: phrase[index - 1] })),
  );
  const tail = words.slice(-3 * MOST_WORDS_IN_A_NAME);
  const join = (from: number, to?: number): string =>
    tail
      .slice(from, to)
      .map(({ word }) => word)
      .join(' ');
  for (const [start, { before = '' }] of tail.entries()) {
    if (NAME_PREFIX.test(before)) continue;
    for (let end = Math.min(tail.length, start + MOST_WORDS_IN_A_NAME); end > start; end--) {
      const [city, rival] = byName.get(join(start, end))?.filter((c) => fits(c, join(end))) ?? [];
      if (city) return rival ? null : city;
    }
  }
  return null;
}
