import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { generateReferralCode, normalizeReferralCode } from '../../src/domain/referralCode.js';

it('generates six characters without 0, O, 1 and I', () => {
  const codes = Array.from({ length: 1000 }, generateReferralCode);

  expect(codes.filter((code) => !/^[A-HJ-NP-Z2-9]{6}$/.test(code))).toEqual([]);
});

it.each([
  ['k7m2px', 'K7M2PX'],
  [' K7M\u00a02PX\n', 'K7M2PX'],
  ['к7м2рх', 'K7M2PX'],
  ['АВЕНСТУ', 'ABEHCTY'],
])('normalizes %j to %s', (input, expectedCode) => {
  expect(normalizeReferralCode(input)).toBe(expectedCode);
});

it('leaves a normalized code unchanged', async () => {
  const property = fc.property(fc.string({ unit: 'grapheme' }), (input) => {
    const code = normalizeReferralCode(input);

    expect(normalizeReferralCode(code)).toBe(code);
  });
  await fc.assert(property, { seed: 1 });
});
