import {
  formatCompactKrw,
  formatKrw,
  parseAmountKrw,
  regroupAmountText,
} from '../../../utils/currency.js';

test.each([
  '30001',
  '30,001',
  '₩30,001',
  '30,001원',
  '30,001원'.normalize('NFD'),
  '３０００１',
  '￦３０，００１',
  ' ₩ 30,001 ',
  '30 001 won',
  '\\30,001',
  'KRW 30,001',
])('parseAmountKrw reads %j as 30001', (text) => {
  expect(parseAmountKrw(text)).toBe(30001);
});

test('parseAmountKrw reads zero, which is a valid share', () => {
  expect(parseAmountKrw('0')).toBe(0);
});

test.each([
  '',
  '300.5',
  '30.001',
  '30,01',
  '-500',
  '－５００',
  '1e3',
  '0x10',
  '3²',
  '3만원',
  'free',
  '9007199254740993',
])('parseAmountKrw returns null for %j', (text) => {
  expect(parseAmountKrw(text)).toBeNull();
});

test.each([
  [0, '₩0'],
  [999, '₩999'],
  [12500, '₩12,500'],
  [10_000_000, '₩10,000,000'],
])('formatKrw formats %i as %s', (amountKrw, expectedText) => {
  expect(formatKrw(amountKrw)).toBe(expectedText);
});

test.each([
  [0, 'en', '0'],
  [119_400, 'en', '119k'],
  [999_600, 'en', '1M'],
  [1_240_000, 'en', '1.2M'],
  [8000, 'ko', '8,000'],
  [50_000, 'ko', '5만'],
  [12_340_000, 'ko', '1,234만'],
])('formatCompactKrw formats %i in %s as %s', (amountKrw, language, expectedText) => {
  expect(formatCompactKrw(amountKrw, language)).toBe(expectedText);
});

test.each([
  ['3,0001', '30,001'],
  ['30,00', '3,000'],
  ['1234.5', '1234.5'],
  ['', ''],
])('regroupAmountText turns %j into %j', (text, expectedText) => {
  expect(regroupAmountText(text)).toBe(expectedText);
});
