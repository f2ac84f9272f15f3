import fc from 'fast-check';
import { expect, test } from 'vitest';
import { shortAddress } from './short-address.ts';

test.each([
  ['上海市黄浦区南京东路100号', '黄浦区南京东路100号'],
  ['中国 上海 上海市 徐汇区漕溪北路88号', '徐汇区漕溪北路88号'],
  ['北京海淀区中关村大街1号', '海淀区中关村大街1号'],
  ['浙江省杭州市西湖区文三路90号', '西湖区文三路90号'],
  ['广西壮族自治区南宁市青秀区1号', '青秀区1号'],
  ['四川成都市武侯区航空路1号', '武侯区航空路1号'],
  ['吉林市船营区北京路2号', '船营区北京路2号'],
  ['青岛市南区香港中路9号', '市南区香港中路9号'],
  ['吉林省延边朝鲜族自治州延吉市公园路7号', '延吉市公园路7号'],
  ['广东省深圳市', '深圳市'],
])('%s becomes %s', (address, short) => {
  expect(shortAddress(address)).toBe(short);
});

test.each([
  '上海南路12号',
  '山东大厦3楼',
  '上海花园小区3栋',
  '华联超市对面12号',
  '农贸市场8号',
  '万科城市花园5栋',
  '人民路8号市政府',
  '中国银行大厦9层',
  '上海市',
  '221B Baker Street, London',
])('%s stays whole', (address) => {
  expect(shortAddress(address)).toBe(address);
});

test('the result is an end of the address that holds every digit', () => {
  const piece = fc.constantFrom(
    '上海',
    '市',
    '浙江',
    '省',
    '杭州',
    '区',
    '路',
    '12',
    '号',
    ' ',
    '中国',
  );
  fc.assert(
    fc.property(fc.array(piece), (pieces) => {
      const address = pieces.join('');
      const short = shortAddress(address);
      expect(address.trim().endsWith(short)).toBe(true);
      expect(short.replace(/\D/g, '')).toBe(address.replace(/\D/g, ''));
    }),
    { seed: 1, numRuns: 500 },
  );
});
