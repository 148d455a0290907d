import {
  computeRemainingMinutes,
  inviteCodeSchema,
  parseInviteCodeInput,
} from '../../../domain/inviteCode.js';
import { suggestNickname } from '../../../domain/inviteForm.js';
import { createTranslator } from '../../../services/translator.js';

const CODE = 'K7M4XD';

describe('parseInviteCodeInput', () => {
  test.each(['k7m4xd', ' K7M 4XD\n', 'k7m-4xd', 'Ｋ７Ｍ４ＸＤ', '코드는 K7M4XD야'])(
    'reads the code in %j',
    (text) => {
      expect(parseInviteCodeInput(text, '')).toBe(CODE);
    },
  );

  test.each(['en', 'ko'])('reads the code in the %s invitation message', (language) => {
    const message = createTranslator(language).t('pairing:invite.shareMessage', { code: CODE });

    expect(parseInviteCodeInput(`[HANNAH] [3:20 PM] ${message} for our places`, '')).toBe(CODE);
  });

  test('appends a typed character in upper case', () => {
    expect(parseInviteCodeInput('K7m', 'K7')).toBe('K7M');
  });

  test('ignores a seventh character', () => {
    expect(parseInviteCodeInput(`${CODE}A`, CODE)).toBe(CODE);
  });

  test('accepts a deletion', () => {
    expect(parseInviteCodeInput('K7M4X', CODE)).toBe('K7M4X');
  });

  test('replaces the previous value with a pasted code', () => {
    expect(parseInviteCodeInput(`ABCDEF${CODE}`, 'ABCDEF')).toBe(CODE);
  });
});

test.each([
  ['K7M', 'pairing:validation.codeIncomplete|6'],
  ['K7M4X0', 'pairing:validation.codeAmbiguous'],
  ['K7M4XI', 'pairing:validation.codeAmbiguous'],
])('inviteCodeSchema rejects %s with %s', (code, expectedMessage) => {
  expect(inviteCodeSchema.safeParse(code).error.issues[0].message).toBe(expectedMessage);
});

test.each([
  [86_399_000, 1439],
  [1, 1],
  [0, 0],
  [-60_000, 0],
])('computeRemainingMinutes turns %i ms into %i', (remainingMs, expectedMinutes) => {
  expect(computeRemainingMinutes(1_000_000 + remainingMs, 1_000_000)).toBe(expectedMinutes);
});

test.each([
  ['Jiwoo Kim', 'Jiwoo Kim'],
  ['Alexandria Montgomery-Park', 'Alexandria'],
  ['김지우'.normalize('NFD'), '김지우'],
  ['A'.repeat(21), null],
  ['', null],
])('suggestNickname turns %j into %j', (displayName, expectedNickname) => {
  expect(suggestNickname(displayName)).toBe(expectedNickname);
});
