import { useState } from 'react';
import type * as v from 'valibot';

import {
  validateRecord,
  type FieldErrors,
} from '../../domain/validation/validateRecord';

interface RecordValidation<Output> {
  record: Output | null;
  /** Empty until showErrors is called. */
  fieldErrors: FieldErrors;
  showErrors: () => void;
}

export function useRecordValidation<Output>(
  schema: v.GenericSchema<unknown, Output>,
  input: unknown,
): RecordValidation<Output> {
  const [areErrorsVisible, setAreErrorsVisible] = useState(false);
  const { record, fieldErrors } = validateRecord(schema, input);
  return {
    record,
    fieldErrors: areErrorsVisible ? fieldErrors : {},
    showErrors: () => setAreErrorsVisible(true),
  };
}
