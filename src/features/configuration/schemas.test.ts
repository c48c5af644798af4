import * as v from 'valibot';

import { createCustomKey, createMacro, CTRL_K } from '../../../test/configurationBuilders';
import { includesName } from './names';
import { CustomKeySchema, LabelSchema, MacroSchema, OutputTextSchema } from './schemas';
import { validateValue } from './validation';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';

describe('label', () => {
  it('is trimmed', () => {
    expect(v.parse(LabelSchema, '  sig ')).toBe('sig');
  });

  it('counts an emoji sequence as one character', () => {
    expect(v.is(LabelSchema, FAMILY_EMOJI.repeat(8))).toBe(true);
  });

  it.each([
    ['', 'Enter a label.'],
    ['   ', 'Enter a label.'],
    ['123456789', 'Use 8 characters or fewer.'],
    [FAMILY_EMOJI.repeat(9), 'Use 8 characters or fewer.'],
    ['a\nb', 'Remove line breaks, tabs and control characters.'],
  ])('rejects %j', (label, problem) => {
    expect(validateValue(LabelSchema, label)).toEqual({ isValid: false, problem });
  });

  it('is compared in NFC, ignoring case', () => {
    expect(includesName(['caf\u00e9'], 'CAFE\u0301')).toBe(true);
  });
});

describe('output text', () => {
  it('is neither trimmed nor normalized', () => {
    expect(v.parse(OutputTextSchema, ' e\u0301\r\n')).toBe(' e\u0301\r\n');
  });

  it('accepts 500 emoji sequences', () => {
    expect(v.is(OutputTextSchema, FAMILY_EMOJI.repeat(500))).toBe(true);
  });

  it.each([0, 501])('rejects %i characters', (length) => {
    expect(v.is(OutputTextSchema, 'a'.repeat(length))).toBe(false);
  });
});

describe('macro', () => {
  it.each([
    [0, false],
    [1, true],
    [20, true],
    [21, false],
  ])('with %i steps is valid: %s', (length, isValid) => {
    expect(v.is(MacroSchema, createMacro({ steps: Array.from({ length }, () => CTRL_K) }))).toBe(isValid);
  });

  it('rejects a key code that no PC key has', () => {
    const macro = createMacro({ steps: [{ type: 'chord', modifiers: [], keyCode: 26 }] });

    expect(validateValue(MacroSchema, macro)).toMatchObject({
      problem: 'steps[0].keyCode: 26 isn’t the code of a PC key.',
    });
  });
});

it('converts a creation time to UTC with milliseconds', () => {
  const key = createCustomKey({ createdAt: '2026-03-01T01:00:00+02:00' });

  expect(v.parse(CustomKeySchema, key).createdAt).toBe('2026-02-28T23:00:00.000Z');
});
