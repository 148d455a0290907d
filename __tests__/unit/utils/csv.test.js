import Papa from 'papaparse';
import { formatCsv } from '../../../utils/csv.js';

function roundTripRow(row) {
  return Papa.parse(formatCsv([row]), { delimiter: ',' }).data[0];
}

test('starts with the UTF-8 byte order mark that Excel needs for Hangul', () => {
  expect([...Buffer.from(formatCsv([['연남동']])).subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

test('keeps commas, quotes and line breaks inside their cells', () => {
  const row = ['국밥, 수육', 'the "best"', 'first\nsecond'];

  expect(roundTripRow(row)).toEqual(row);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', '＝1+1', '=1+1\nsecond line'])(
  'escapes the formula %j',
  (text) => {
    expect(roundTripRow([text])).toEqual([`'${text}`]);
  },
);

test('leaves a negative number unescaped', () => {
  expect(roundTripRow([-33.86])).toEqual(['-33.86']);
});
