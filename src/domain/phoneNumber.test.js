import * as fc from 'fast-check';

import { formatPhone, formatPhoneInput, parsePhoneInput } from './phoneNumber';

fc.configureGlobal({ seed: 1, numRuns: 200 });

const nationalDigitsArbitrary = fc.stringMatching(/^9\d{9}$/);
const prefixArbitrary = fc.constantFrom('+7', '8', '7', '');
const separatorsArbitrary = fc.array(fc.constantFrom('', ' ', '-', '(', ')', '\u00a0', '\u2011'), {
  minLength: 10,
  maxLength: 10,
});

const typeText = (text) => [...text].reduce((value, key) => formatPhoneInput(value + key), '');

describe('parsePhoneInput', () => {
  it.each([
    '+7 917 123-45-67',
    '8 (917) 123 45 67',
    '79171234567',
    '917-123-45-67',
    '\u202d+7 917 123\u201145\u201167\u202c',
  ])('reads %j', (text) => {
    expect(parsePhoneInput(text)).toBe('+79171234567');
  });

  it.each([
    ['empty text', ''],
    ['a missing digit', '+7 917 123-45-6'],
    ['an excess digit', '+7 917 123-45-678'],
    ['a landline', '+7 843 123-45-67'],
    ['a number in Kazakhstan', '+7 701 123-45-67'],
    ['a foreign number of ten digits', '+960 123 4567'],
  ])('rejects %s', (_description, text) => {
    expect(parsePhoneInput(text)).toBeNull();
  });

  it('ignores the prefix and the separators', async () => {
    await fc.assert(
      fc.property(
        prefixArbitrary,
        nationalDigitsArbitrary,
        separatorsArbitrary,
        (prefix, digits, separators) => {
          const text =
            prefix + [...digits].map((digit, index) => separators[index] + digit).join('');
          expect(parsePhoneInput(text)).toBe(`+7${digits}`);
        },
      ),
    );
  });
});

describe('formatPhoneInput', () => {
  it.each([
    ['', ''],
    ['8', '+7 '],
    ['9', '+7 9'],
    ['+7 9171', '+7 917 1'],
    ['+7 917 1234', '+7 917 123-4'],
    ['+7 917 123-45-678', '+7 917 123-45-678'],
    ['+78431234567', '+7 843 123-45-67'],
    ['+998 90 123 45 67', '+998901234567'],
  ])('formats %j as %j', (text, expectedText) => {
    expect(formatPhoneInput(text)).toBe(expectedText);
  });

  it('keeps a number that is typed key by key', async () => {
    await fc.assert(
      fc.property(prefixArbitrary, nationalDigitsArbitrary, (prefix, digits) => {
        expect(parsePhoneInput(typeText(prefix + digits))).toBe(`+7${digits}`);
      }),
    );
  });

  it('keeps a number that is pasted after the prefix', async () => {
    await fc.assert(
      fc.property(prefixArbitrary, nationalDigitsArbitrary, (prefix, digits) => {
        expect(parsePhoneInput(formatPhoneInput(`+7 ${prefix}${digits}`))).toBe(`+7${digits}`);
      }),
    );
  });

  it('removes one digit for each Backspace', async () => {
    await fc.assert(
      fc.property(fc.stringMatching(/^9\d{0,9}$/), (digits) => {
        const text = formatPhoneInput(typeText(digits).slice(0, -1));
        expect(text.replace(/\D/g, '')).toBe(`7${digits.slice(0, -1)}`);
      }),
    );
  });

  it('empties the field on Backspace after the bare prefix', () => {
    expect(formatPhoneInput('+7')).toBe('');
  });
});

describe('formatPhone', () => {
  it('groups the digits', () => {
    expect(formatPhone('+79001234567')).toBe('+7 900 123-45-67');
  });
});
