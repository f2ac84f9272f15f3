import { expect, it } from 'vitest';
import { parseServerAddress } from './server-address.ts';

it.each([
  ['repair.example.cn', 'https://repair.example.cn'],
  [' HTTPS://Repair.Example.cn/ ', 'https://repair.example.cn'],
  ['ｒｅｐａｉｒ。example。cn：8443', 'https://repair.example.cn:8443'],
  ['https://repair.example.cn/sign-in?account=138', 'https://repair.example.cn'],
  ['http://127.0.0.1:4100', 'http://127.0.0.1:4100'],
  ['https://firm.example@other.example', null],
  ['ftp://repair.example.cn', null],
  ['repair example', null],
  ['', null],
])('"%s" is the server %s', (typed, origin) => {
  expect(parseServerAddress(typed)).toBe(origin);
});
