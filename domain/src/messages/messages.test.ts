import { expect, test } from 'vitest';
import { explainIssue, REFUSALS } from '.';
import { FIELD_MESSAGES } from './fields';
import { NOTICE_TEXTS } from './notices';

test('every sentence names the same values in both languages, in composed letters', () => {
  const gapsOf = (text) => text.match(/\{\w+\}/g)?.sort();
  for (const { en, vi } of [REFUSALS, FIELD_MESSAGES, NOTICE_TEXTS].flatMap(Object.values)) {
    expect(gapsOf(vi), en).toEqual(gapsOf(en));
    expect(vi, en).toBe(vi.normalize('NFC'));
  }
});

test("a field's limit is written as the language writes numbers", () => {
  expect(explainIssue('at_most:100000000', 'en')).toContain('100,000,000');
  expect(explainIssue('at_most:100000000', 'vi')).toContain('100.000.000');
});
