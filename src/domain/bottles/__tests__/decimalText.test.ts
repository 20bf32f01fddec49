import * as fc from 'fast-check';

import { assertProperty } from '../../../../test/support/properties';
import { formatDecimal, parseDecimal } from '../decimalText';

describe.each(['.', ','])('with decimalSeparator "%s"', (decimalSeparator) => {
  it.each([
    ['12.5', 12.5],
    ['12,5', 12.5],
    ['1,250.00', 1250],
    ['1.250,00', 1250],
    ['1.250.000', 1_250_000],
    ['0,125', 0.125],
    [' .5 ', 0.5],
    [' ', null],
  ])('parses "%s" as %j', (text, expectedValue) => {
    expect(parseDecimal(text, decimalSeparator)).toBe(expectedValue);
  });

  it.each([
    'ten',
    '5 ml',
    '1e3',
    '0x10',
    '1,2,3',
    '12,50.00',
    '.',
    '-',
    'Infinity',
  ])('parses "%s" as NaN', (text) => {
    expect(parseDecimal(text, decimalSeparator)).toBeNaN();
  });

  it('parses a formatted value back to itself', () => {
    assertProperty(
      fc.property(fc.nat(5_000_000), (thousandths) => {
        const value = thousandths / 1000;
        expect(
          parseDecimal(
            formatDecimal(value, decimalSeparator),
            decimalSeparator,
          ),
        ).toBe(value);
      }),
    );
  });
});

it.each([
  ['1,250', '.', 1250],
  ['1,250', ',', 1.25],
  ['1.125', '.', 1.125],
  ['1.125', ',', 1125],
])(
  'parses the ambiguous "%s" with decimalSeparator "%s" as %d',
  (text, decimalSeparator, expectedValue) => {
    expect(parseDecimal(text, decimalSeparator)).toBe(expectedValue);
  },
);
