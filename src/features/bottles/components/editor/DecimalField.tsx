import { useState, type ReactNode } from 'react';

import {
  formatDecimal,
  parseDecimal,
} from '../../../../domain/bottles/decimalText';
import { useAppStore } from '../../../../store/StoreContext';
import { OutlinedField, type OutlinedFieldProps } from './OutlinedField';

/** Fits the longest result of formatDecimal. */
const DECIMAL_MAX_LENGTH = 24;

interface DecimalFieldProps extends Pick<
  OutlinedFieldProps,
  'label' | 'placeholder' | 'isInvalid' | 'containerStyle'
> {
  value: number | null;
  /** Receives null for blank text and NaN for text that is not a number. */
  onChange: (value: number | null) => void;
}

/** Only typed text is parsed, so an untouched value is saved exactly as it was stored. */
export function DecimalField({
  value,
  onChange,
  ...fieldProps
}: DecimalFieldProps): ReactNode {
  const decimalSeparator = useAppStore((state) => state.decimalSeparator);
  const [typedText, setTypedText] = useState<string | null>(null);
  const valueText =
    value === null ? '' : formatDecimal(value, decimalSeparator);

  function handleChangeText(text: string): void {
    setTypedText(text);
    onChange(parseDecimal(text, decimalSeparator));
  }

  return (
    <OutlinedField
      {...fieldProps}
      value={typedText ?? valueText}
      maxLength={DECIMAL_MAX_LENGTH}
      inputMode="decimal"
      onChangeText={handleChangeText}
    />
  );
}
