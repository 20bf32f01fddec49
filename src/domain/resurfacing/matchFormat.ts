import { formatCount } from '../text/textFormat';
import type { ResurfacingMatch } from './matchEntryDate';

export function formatYearsAgo(yearsAgo: number): string {
  return `${formatCount(yearsAgo, 'year')} ago`;
}

/** Examples: `3 years ago today`, `This week, 2 years ago`. */
export function formatMatch({ kind, yearsAgo }: ResurfacingMatch): string {
  const age = formatYearsAgo(yearsAgo);
  return kind === 'anniversary' ? `${age} today` : `This week, ${age}`;
}
