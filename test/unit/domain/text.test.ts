import {
  foldText,
  newPasswordSchema,
  nonEmptyRolesSchema,
  parseActivationCode,
  parseName,
  parseOrgId,
  parseReason,
  parseUserId,
  toComparisonKey,
} from '../../../domain';

describe('parseName', () => {
  test.each([
    [' Acme\u200B ', 'Acme'],
    ['Mu\u0308ller', 'Müller'],
    ["<b>O'Brien & Sons</b>", "<b>O'Brien & Sons</b>"],
  ])('reads %j as %j', (text, value) => {
    expect(parseName(text)).toEqual({ ok: true, value });
  });

  test.each(['a', '𠮷', 'e\u0323\u0302'])(
    'counts %j as one of 140 characters',
    (character) => {
      expect(parseName(character.repeat(140)).ok).toBe(true);
      expect(parseName(character.repeat(141)).error).toBe('too_long');
    }
  );

  test.each([
    0x0, 0x9, 0xa, 0x7f, 0x85, 0x2028, 0x202e, 0x2066, 0xd800, 0xffff,
  ])('refuses code unit %i', (codeUnit) => {
    expect(parseName(`A${String.fromCharCode(codeUnit)}B`).error).toBe(
      'invalid_characters'
    );
  });
});

describe('parseReason', () => {
  test('joins lines with a space', () => {
    expect(parseReason('Wrong\r\namount\n').value).toBe('Wrong amount');
  });

  test.each(['', ' \n', '\u200B', '\u200D \u200C', '\u3164', '\uFE0F'])(
    'treats invisible text %# as blank',
    (text) => {
      expect(parseReason(text).error).toBe('required');
    }
  );
});

test.each([
  [' Acme-EU ', { value: 'acme-eu' }],
  ['ＡＣＭＥ', { value: 'acme' }],
  ['İzmir', { value: 'izmir' }],
  ['', { error: 'required' }],
  ['a'.repeat(41), { error: 'too_long' }],
  ...['a/b', 'a.b', 'a b', '-a', 'a:b'].map((text) => [
    text,
    { error: 'org_id_format' },
  ]),
])('parseOrgId(%j) gives %j', (text, expected) => {
  expect(parseOrgId(text)).toMatchObject(expected);
});

test.each([
  [' Ana.Silva_2 ', { value: 'ana.silva_2' }],
  ...['a@b', 'a..b', 'a+b', '../a', '__a__'].map((text) => [
    text,
    { error: 'user_id_format' },
  ]),
])('parseUserId(%j) gives %j', (text, expected) => {
  expect(parseUserId(text)).toMatchObject(expected);
});

test('parseActivationCode corrects case, separators and look-alike letters', () => {
  expect(parseActivationCode(' ab1o–IL9z 2345').value).toBe('AB10119Z2345');
});

test.each([
  ['Crème BRÛLÉE', 'creme brulee'],
  ['Straße', 'strasse'],
  ['Łódź', 'lodz'],
  ['İŞIK ışık', 'isik isik'],
  ['ΟΔΌΣ', 'οδοσ'],
  ['ＡＢＣ ｶﾞｽ', 'abc ガス'],
  ['한국', '한국'],
])('foldText(%j) is %j', (text, expected) => {
  expect(foldText(text)).toBe(expected);
});

test('toComparisonKey drops spaces and punctuation', () => {
  expect(toComparisonKey(' INV-20/41 ')).toBe('inv2041');
});

test('a password keeps its outer spaces', () => {
  expect(newPasswordSchema.parse(' ten chars ')).toBe(' ten chars ');
});

test.each([
  [9, 'password_too_short'],
  [129, 'too_long'],
])('a password of %i characters is refused with %s', (length, message) => {
  expect(
    newPasswordSchema.safeParse('x'.repeat(length)).error.issues
  ).toMatchObject([{ message }]);
});

test('roles are deduplicated and sorted', () => {
  expect(nonEmptyRolesSchema.parse(['viewer', 'initiator', 'viewer'])).toEqual([
    'initiator',
    'viewer',
  ]);
});
