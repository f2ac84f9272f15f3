import { divisions, isProvince, type Division } from './gazetteer.ts';

/** official: 辽中区. former: with another suffix, as before a renaming (辽中县). short: 辽中. */
export type Spelling = 'official' | 'former' | 'short';

export interface Name {
  text: string;
  division: Division;
  spelling: Spelling;
}

const PEOPLES =
  '蒙古|回|藏|维吾尔|苗|彝|壮|布依|朝鲜|满|侗|瑶|白|土家|哈尼|哈萨克|傣|黎|傈僳|佤|畲|拉祜|水|纳西|景颇|柯尔克孜|土|达斡尔|仫佬|羌|布朗|撒拉|毛南|仡佬|锡伯|普米|塔吉克|怒|保安|裕固|独龙|东乡|各';
const SUFFIX = `(?:(?:${PEOPLES})族?)*自治[区州县旗]|(?:${PEOPLES})族区|特别行政区|地区|[新林特]区|[省市区县盟旗]`;
const STEM = new RegExp(`^(.{2,}?)(?:${SUFFIX})$`);

function namesOf(division: Division): Name[] {
  const name = (text: string, spelling: Spelling): Name => ({ text, division, spelling });
  const stem = STEM.exec(division.name)?.[1];
  if (!stem) return [name(division.name, 'official')];
  const isPrefecture = division.code % 100 === 0;
  const suffixes = isProvince(division)
    ? ['省', '自治区']
    : isPrefecture
      ? ['市', '州', '地区']
      : ['市', '县', '区'];
  return [
    name(division.name, 'official'),
    name(stem, 'short'),
    ...suffixes
      .filter((suffix) => stem + suffix !== division.name)
      .map((suffix) => name(stem + suffix, 'former')),
  ];
}

const byFirstTwo = new Map<string, Name[]>();
for (const name of [...divisions.values()].flatMap(namesOf)) {
  const key = name.text.slice(0, 2);
  byFirstTwo.set(key, [...(byFirstTwo.get(key) ?? []), name]);
}

/** Every name that the text has at this position. */
export function namesAt(text: string, at: number): Name[] {
  const candidates = byFirstTwo.get(text.slice(at, at + 2)) ?? [];
  return candidates.filter((name) => text.startsWith(name.text, at));
}
