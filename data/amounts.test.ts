import fc from 'fast-check';

import {
  convertAmountToCents,
  findDecimalSeparator,
  formatAmountInput,
  parseAmount,
} from './amounts';
import { LIMITS } from './limits';

const FUZZ_OPTIONS = { seed: 20270110, numRuns: 2000 };

describe('parseAmount', () => {
  test.each([
    ['45', 45],
    [' 12.50 ', 12.5],
    ['12,50', 12.5],
    ['.5', 0.5],
    ['0,125', 0.125],
    ['1,200', 1200],
    ['$1,200', 1200],
    ['1,200.75', 1200.75],
    ['1.250,00 €', 1250],
    ['1.250.000', 1250000],
    ['1\u202f250,50', 1250.5],
    ['1 250', 1250],
    ["CHF 1'250.50", 1250.5],
    ['1,20,000', 120000],
    ['US$ 45', 45],
    ['45 kr.', 45],
    ['45,-', 45],
    ['1.2E+03', 1200],
  ])('reads %j as %d', (text, value) => {
    expect(parseAmount(text)).toEqual({ isValid: true, value });
  });

  test.each(['', 'lots', '$', '10-20', '1,2,3', '1 2', '1,200,50', '5k', '9%'])(
    'refuses %j as not a number',
    text => {
      expect(parseAmount(text)).toEqual({
        isValid: false,
        cause: 'unreadable',
        message: 'Enter a number, such as 45 or 12.50.',
      });
    },
  );

  test.each(['-3', '−3', '-$3.00', '$-3', '(45.00)'])(
    'refuses the negative %j',
    text => {
      expect(parseAmount(text)).toEqual({
        isValid: false,
        cause: 'negative',
        message: 'Enter 0 or more.',
      });
    },
  );

  test('names both readings of an ambiguous amount', () => {
    expect(parseAmount('1.250')).toEqual({
      isValid: false,
      cause: 'ambiguous',
      message: 'This could mean 1250 or 1.25. Enter one of those.',
    });
  });

  test('reads a lone point as grouping when groupSeparators has it', () => {
    expect(parseAmount('1.250', ['.'])).toEqual({ isValid: true, value: 1250 });
  });

  test('returns a finite non-negative value or a message for any text', () => {
    const unit = fc.constantFrom(..."0123456789.,' $€-+eE()kr");
    fc.assert(
      fc.property(fc.oneof(fc.string({ unit }), fc.string()), text => {
        const result = parseAmount(text);
        return result.isValid
          ? Number.isFinite(result.value) && result.value >= 0
          : result.message !== '';
      }),
      FUZZ_OPTIONS,
    );
  });

  test.each([
    ['en-US', 'USD'],
    ['de-DE', 'EUR'],
    ['fr-FR', 'EUR'],
    ['de-CH', 'CHF'],
    ['en-IN', 'INR'],
    ['pt-BR', 'BRL'],
  ])('reads every amount as %s formats %s', (languageTag, currency) => {
    const { format } = new Intl.NumberFormat(languageTag, {
      style: 'currency',
      currency,
    });
    fc.assert(
      fc.property(fc.nat(999_999_999), cents => {
        const value = cents / 100;
        expect(parseAmount(format(value))).toEqual({ isValid: true, value });
      }),
      { ...FUZZ_OPTIONS, numRuns: 200 },
    );
  });
});

describe('findDecimalSeparator', () => {
  test.each([
    ['12,50 €', ','],
    ['1,200.50', '.'],
    ['1,200', undefined],
    ['45', undefined],
  ])('for %j returns %j', (text, expectedSeparator) => {
    expect(findDecimalSeparator(text)).toBe(expectedSeparator);
  });
});

describe('formatAmountInput', () => {
  test('shows cents only when there are any', () => {
    expect([300, 12.5].map(formatAmountInput)).toEqual(['300', '12.50']);
  });

  test('writes text that parseAmount reads back unchanged', () => {
    const amount = fc.oneof(
      fc.nat(9_999_999).map(thousandths => thousandths / 1000),
      fc.double({ min: 0, max: LIMITS.amount, noNaN: true }),
    );
    fc.assert(
      fc.property(amount, value => {
        expect(parseAmount(formatAmountInput(value))).toEqual({
          isValid: true,
          value,
        });
      }),
      FUZZ_OPTIONS,
    );
  });
});

describe('convertAmountToCents', () => {
  test('rounds to whole cents without binary error', () => {
    expect([45.1, 0.1, 1.005].map(convertAmountToCents)).toEqual([
      4510, 10, 101,
    ]);
  });
});
