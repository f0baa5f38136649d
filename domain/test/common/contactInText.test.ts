import fc from 'fast-check';
import { expect, test } from 'vitest';

import { holdsContact } from '../../src/common/contactInText';
import { formatWon, MAX_WON } from '../../src/common/money';

test.each([
  '010 1234 5678',
  '연락주세요01012345678',
  '공일공-1234-5678',
  '공일공 일이삼사 오육칠팔',
  '０１０－１２３４－５６７８',
  'O1O.1234.5678',
  '+82 10 1234 5678',
  '02-555-1234',
  '1588-1234',
  'minji@example.com',
  '카톡 abc123',
  'hong.co/x',
  'ㅋㅌ abc123',
  '카톡 92minji',
  'cheapphone24.xyz',
  '카카오톡 아이디: minji',
  'KakaoTalk ID minji',
  'telegram minji_92',
  'open.kakao.com/o/abc',
  'https://example.test',
])('"%s" holds a contact', (typed) => {
  expect(holdsContact(typed)).toBe(true);
});

test.each([
  '1050000000원',
  '1,050,000,000',
  '1,010,000,000 2건',
  '2027.03.15',
  '2027.01.05 10:30 1200',
  '2027-01-01 - 2027-02-01',
  '1000/70',
  '84.97㎡',
  '이사일',
  '카카오뱅크 대출',
  '1500-1600만원',
  'Great view.Me too',
  '1544-1600만원',
  '1Gbps @ home',
  '3호 라인 남향',
  'We can use KakaoTalk after you select',
  'Good light.Near the station',
])('"%s" holds no contact', (typed) => {
  expect(holdsContact(typed)).toBe(false);
});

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

test('no price is taken for a contact', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: MAX_WON }), (amount) => {
      const spellings = [`${amount}원`, formatWon(amount, 'en'), formatWon(amount, 'ko')];
      expect(spellings.filter(holdsContact)).toEqual([]);
    }),
  );
});
