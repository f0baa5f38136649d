import { expect, test } from 'vitest';

import { holdsContact } from '../../src/common/contactInText';

test.each([
  '011-234-5678',
  '010,1234,5678',
  '010~1234~5678',
  '82-10-1234-5678',
  '지원금 500,000,010-1234-5678',
  '방문 3/15/01012345678',
  '0️⃣1️⃣0️⃣1️⃣2️⃣3️⃣4️⃣5️⃣6️⃣7️⃣8️⃣',
  '⓪①⓪-①②③④-⑤⑥⑦⑧',
  '카톡(abc123)',
  '카톡으로 abc123',
  '카톡 주세요 abc123',
  '라인 abc123',
  '인스타그램 minji',
  'minji at naver dot com',
  'minji 네이버 닷컴',
])('the contact in "%s" is seen through', (typed) => {
  expect(holdsContact(typed)).toBe(true);
});

test.each([
  '01.17 ~ 01.19 10시',
  '101동 1203호',
  '1,010,000,000원',
  '닷컴타워 맞은편',
  '온라인 iPhone18 최저가',
  '카톡으로 PDF 보내 드려요',
  '카카오 Pay 가능',
  '기가 라인 500Mbps',
])('"%s" is ordinary sales talk', (typed) => {
  expect(holdsContact(typed)).toBe(false);
});
