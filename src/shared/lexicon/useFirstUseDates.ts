import { getFirstTagDates } from '../../db/queries/cardUsages';
import {
  mergeFirstUseDates,
  type FirstUseDates,
} from '../../domain/lexicon/cardUsage';
import { useAppStore } from '../../store/StoreContext';
import { useQuery, type QueryResult } from '../hooks/useQuery';

/** Reads the cards that any entry or bottle uses. */
export function useFirstUseDates(): QueryResult<FirstUseDates> {
  const bottles = useAppStore((state) => state.bottles);
  const query = useQuery('entries', getFirstTagDates);
  return {
    ...query,
    data: query.data && mergeFirstUseDates(query.data, bottles),
  };
}
