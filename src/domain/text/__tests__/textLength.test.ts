import * as fc from 'fast-check';

import { assertProperty } from '../../../../test/support/properties';
import { countCodePoints, limitTextChange } from '../textLength';

it('counts an emoji as one code point', () => {
  expect(limitTextChange('', '🍋🍋🍋🍋', 3)).toBe('🍋🍋🍋');
});

it('cuts the pasted part of an insertion in the middle', () => {
  expect(limitTextChange('ad', 'abcXYZd', 4)).toBe('abcd');
});

it('leaves text at maxLength unchanged after any insertion', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom('a', 'b', '🍋') });
  assertProperty(
    fc.property(
      textArbitrary,
      textArbitrary,
      textArbitrary,
      (prefix, insertion, suffix) => {
        const text = prefix + suffix;
        expect(
          limitTextChange(
            text,
            prefix + insertion + suffix,
            countCodePoints(text),
          ),
        ).toBe(text);
      },
    ),
  );
});
