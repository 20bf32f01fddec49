import type * as v from 'valibot';

import { isValidDate } from '../calendar/calendarDate';
import { isValidTimestamp } from '../calendar/timestamp';

/** By valibot issue type. */
const ISSUE_MESSAGES = new Map([
  ['array', 'It should be a list.'],
  ['boolean', 'It should be true or false.'],
  ['integer', 'It should be a whole number.'],
  ['max_value', 'It is too high.'],
  ['min_value', 'It is too low.'],
  ['number', 'It should be a number.'],
  ['object', 'Its details are missing.'],
  ['picklist', 'It is not one of the choices in Redolent.'],
  ['string', 'It should be text.'],
]);

/** Replaces valibot's default message, for a schema that has none of its own. */
export function getDefaultMessage({
  type,
  input,
}: v.BaseIssue<unknown>): string {
  if (input === undefined || input === null) {
    return 'It is missing.';
  }
  return ISSUE_MESSAGES.get(type) ?? 'Redolent cannot use it.';
}

/** Returns issue.message, unless that was written for an editor and does not explain a file. */
export function getImportMessage(issue: v.BaseIssue<unknown>): string {
  if (issue.requirement === isValidTimestamp) {
    return 'It should be a real date and time, written like 2027-01-09T10:15:00+00:00.';
  }
  if (issue.requirement === isValidDate) {
    return 'It should be a real date, written like 2027-01-09.';
  }
  return issue.type === 'non_empty' ? 'It is empty.' : issue.message;
}
