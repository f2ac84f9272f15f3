const GAP = '[\\s,，、]*';
const PROVINCES =
  '河北|山西|辽宁|吉林|黑龙江|江苏|浙江|安徽|福建|江西|山东|河南|湖北|湖南|广东|海南|四川|贵州|云南|陕西|甘肃|青海|台湾|内蒙古|广西|西藏|宁夏|新疆';
const MUNICIPALITIES = '北京|天津|上海|重庆';

/** A character of a division's name: reaching one of the others means that the street has begun. */
const NAME = '(?:(?![路街道号弄巷村区县楼厦园栋室])[\\u4e00-\\u9fff])';
/** 市 also begins "market", ends "supermarket", and ends the names of shopping centres. */
const CITY = `(?:${NAME}{2,4}?(?:市(?!场)|地区)|(?:兴安|锡林郭勒|阿拉善)盟|${NAME}{2,10}?自治州)`;
const NOT_A_CITY = /[超夜菜花门集都城镇]市$/;
const REAL_CITIES =
  /(?:成都|昌都|盐城|宣城|聊城|晋城|运城|白城|厦门|江门|荆门|天门|攀枝花|景德镇)市$/;
const DISTRICT = `${NAME}{1,3}(?![小社])${NAME}[区县]`;

/** Without its suffix a name goes only before the next division: 上海南路 and 山东大厦 stay whole. */
const PROVINCE = new RegExp(
  `^(?:中国${GAP}(?=${PROVINCES}|${MUNICIPALITIES}))?` +
    `(?:(?:${PROVINCES})(?:省|(?:壮族|回族|维吾尔)?自治区|(?=${GAP}${CITY}))${GAP})?`,
);
const MUNICIPALITY = new RegExp(
  `^(?:(?:${MUNICIPALITIES})(?:市(?!场)|(?=${GAP}(?:${MUNICIPALITIES}|${DISTRICT})))${GAP})+`,
);
const LEADING_CITY = new RegExp(`^${CITY}`);

function cityAtStart(text: string): string {
  const municipality = MUNICIPALITY.exec(text)?.[0];
  if (municipality) return municipality;
  const city = LEADING_CITY.exec(text)?.[0] ?? '';
  // In 青岛市南区 the 市 belongs to the district.
  if (/^[南北中]区/.test(text.slice(city.length))) return city.slice(0, -1);
  return NOT_A_CITY.test(city) && !REAL_CITIES.test(city) ? '' : city;
}

/** For a list row: the address from its district on. It only ever drops from the front. */
export function shortAddress(address: string): string {
  const whole = address.trim();
  const local = whole.replace(PROVINCE, '');
  const rest = local.slice(cityAtStart(local).length).replace(/^(?:[\s,，、]|市辖区)+/, '');
  return rest || local || whole;
}
