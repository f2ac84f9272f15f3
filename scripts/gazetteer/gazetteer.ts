import { pointOf, readAreas, type Area } from './divisions.ts';
import { hasDivisions, seatRank, towns, type Town } from './towns.ts';

const LARGE_CITY = 300_000;

/** A namesake with at least this share of a city's people makes the bare name doubtful. */
const RIVAL_SHARE = 0.15;

const degrees = (value: number): number => Number(value.toFixed(4));
const plain = (name: string): string => name.normalize('NFD').replace(/\p{M}|['’]/gu, '');

/** The city-level division that this town is the seat of, so that "Hangzhou" finds 杭州市. */
function cityLedBy(town: Town, areas: readonly Area[]): Area | undefined {
  const isCityLevel = ({ code }: Area): boolean =>
    code % 100 === 0 || Math.floor(code / 100) === 7100;
  const around = areas.filter((area) => area.towns.includes(town));
  const city = around.findLast(isCityLevel);
  const county = around.at(-1);
  if (city?.towns[0] === town && (seatRank(town) <= 2 || city === county)) return city;
  return county?.towns[0] === town && county.name.endsWith('市') ? county : undefined;
}

/** Rows of fields joined by "|", as places/gazetteer.ts reads them. */
export function gazetteer(): { china: string[]; world: string[]; countries: object } {
  const areas = readAreas();
  const china = areas.map((area) => {
    const [lng, lat] = pointOf(area, areas);
    return [area.code, area.name, degrees(lat), degrees(lng)].join('|');
  });

  const large = towns.filter((t) => t.population >= LARGE_CITY && t.featureCode !== 'PPLX');
  const names = towns.map(({ name }) => plain(name));
  const world = large.flatMap((town) => {
    const { name, country, adminCode, population, loc } = town;
    const keepsRegion = ['US', 'CA', 'AU'].includes(country);
    const region = hasDivisions(town) ? cityLedBy(town, areas)?.code : keepsRegion ? adminCode : '';
    if (region === undefined) return [];
    const own = plain(name);
    const shared = towns.some(
      (other, index) =>
        names[index] === own && other !== town && other.population >= population * RIVAL_SHARE,
    );
    const [lng, lat] = loc.coordinates.map(degrees);
    return [name, country, region, lat, lng, ...(shared ? [1] : [])].join('|');
  });

  const english = new Intl.DisplayNames('en', { type: 'region' });
  const codes = [...new Set(large.map(({ country }) => country))].sort();
  const countries = Object.fromEntries(codes.map((code) => [code, english.of(code)]));
  return { china, world: world.sort(), countries };
}
