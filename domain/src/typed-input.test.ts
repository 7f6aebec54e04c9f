import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  amount,
  fold,
  formatPhone,
  formatVnd,
  freeText,
  phone,
  quantity,
  readPhone,
  weightKg,
} from '.';

const seeded = { seed: 1, numRuns: 500 };

/** The clean value, or the key of the message. */
function read(schema, typed) {
  const { data, error } = schema.safeParse(typed);
  return error ? error.issues[0].message : data;
}

test('a mobile number reads the same with any prefix and any separators', () => {
  const noise = fc.constantFrom(
    '',
    '',
    ' ',
    '.',
    '-',
    '(',
    ')',
    '\u00a0',
    '\u200e',
    '\u202a',
    '\u202c',
  );
  fc.assert(
    fc.property(
      fc.stringMatching(/^[35789]\d{8}$/),
      fc.constantFrom('0', '84', '+84', '+840'),
      fc.array(noise, { minLength: 13, maxLength: 13 }),
      (digits, prefix, gaps) => {
        const typed = [...(prefix + digits)].map((sign, index) => gaps[index] + sign).join('');
        expect(read(phone, typed)).toBe(`+84${digits}`);
        expect(readPhone(formatPhone(`+84${digits}`))).toBe(`+84${digits}`);
      },
    ),
    seeded,
  );
});

test('a pasted +84 number shows as its owner knows it', () => {
  expect(formatPhone(readPhone('+84912345678'))).toBe('0912 345 678');
});

test.each([
  '091234567',
  '09123456789',
  '0212345678',
  '0612345678',
  '912345678',
  '+14155550123',
  '09123x5678',
])('%s is no Vietnamese mobile number', (typed) =>
  expect(read(phone, typed)).toBe('phone_invalid'),
);

test('an amount reads the same however it is grouped, and as the app prints it', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 100_000_000 }), (dong) => {
      const grouped = ['', '.', ',', ' ', '\u00a0'].map((mark) =>
        dong.toLocaleString('en').replaceAll(',', mark),
      );
      for (const typed of [dong, ...grouped, formatVnd(dong, 'en'), formatVnd(dong, 'vi')])
        expect(read(amount, typed)).toBe(dong);
    }),
    seeded,
  );
});

test.each(
  [
    [amount, '50k', 50_000],
    [amount, ' 50.000đ ', 50_000],
    [amount, '', 'required'],
    [amount, '0', 'at_least:1'],
    [amount, '100.000.001', 'at_most:100000000'],
    ...['50.5', '5.00.000', '1,000.000', '1.500k', '-5', '1e5', 0.5].map((typed) => [
      amount,
      typed,
      'amount_unreadable',
    ]),
    [weightKg, '1,5', 1.5],
    [weightKg, '1.5 kg', 1.5],
    [weightKg, ',1', 0.1],
    [weightKg, '30', 30],
    ...['0,09', '30,1', '1,5,5', 'heavy'].map((typed) => [weightKg, typed, 'weight_invalid']),
    [quantity, '99', 99],
    [quantity, 100, 'at_most:99'],
    [quantity, '0', 'at_least:1'],
    [quantity, '1.5', 'not_whole'],
  ].map(([schema, typed, result]) => ({ schema, typed, result })),
)('$typed gives $result', ({ schema, typed, result }) => {
  expect(read(schema, typed)).toBe(result);
});

test('text is stored as NFC, and its limit counts characters', () => {
  expect(read(freeText(9), ' Đồng Khởi '.normalize('NFD'))).toBe('Đồng Khởi');
  expect(read(freeText(3), '😀😀😀')).toBe('😀😀😀');
  expect(read(freeText(3), '😀😀😀😀')).toBe('too_long:3');
});

test('any text comes out storable, and unchanged by a second reading', () => {
  const unit = fc.oneof(
    fc.constantFrom('\0', '\ud83d', '\ude00', '\u0301', 'e', ' '),
    fc.string({ unit: 'binary', maxLength: 1 }),
  );
  fc.assert(
    fc.property(fc.string({ unit }), (typed) => {
      const clean = read(freeText(500), typed);
      expect(clean.isWellFormed() && !clean.includes('\0')).toBe(true);
      expect(read(freeText(500), clean)).toBe(clean);
    }),
    seeded,
  );
});

test('folding drops case and accents, composed or not', () => {
  expect(['Đồng Khởi', 'ĐỒNG KHỞI'.normalize('NFD')].map(fold)).toEqual(['dong khoi', 'dong khoi']);
});
