import type { ReactNode } from 'react';

import {
  DEFAULT_BOTTLE_FILTER,
  INACTIVITY_THRESHOLD_DAYS,
  type BottleCategory,
  type BottleFilter,
} from '../../../../domain/bottles/bottleFilter';
import {
  AppButton,
  EmptyState,
  NoResultsIllustration,
} from '../../../../shared';
import { BottleIllustration } from '../art/BottleIllustration';

const NO_MATCH_TEXT = {
  title: 'Nothing like that here',
  message: 'Try another word, type or season.',
};

const EMPTY_CATEGORY_TEXTS: Partial<
  Record<BottleCategory, typeof NO_MATCH_TEXT>
> = {
  all: {
    title: 'A clear shelf',
    message: 'Add something new, or bring a bottle back from the archive.',
  },
  inactive: {
    title: 'Nothing is gathering dust',
    message: `A bottle appears here after ${INACTIVITY_THRESHOLD_DAYS} days without a wear.`,
  },
  archived: {
    title: 'Nothing in the archive',
    message: 'Archive a finished bottle, and it keeps its wears here.',
  },
};

interface NoBottleResultsProps {
  filter: BottleFilter;
  onChange: (filter: BottleFilter) => void;
}

export function NoBottleResults({
  filter,
  onChange,
}: NoBottleResultsProps): ReactNode {
  const isCategoryEmpty = filter.season === null && filter.query.trim() === '';
  const categoryText = isCategoryEmpty
    ? EMPTY_CATEGORY_TEXTS[filter.category]
    : undefined;
  return (
    <EmptyState
      isInline
      illustration={
        categoryText ? <BottleIllustration /> : <NoResultsIllustration />
      }
      {...(categoryText ?? NO_MATCH_TEXT)}
    >
      {isCategoryEmpty && filter.category === 'all' ? (
        <AppButton
          label="Open the archive"
          mode="contained-tonal"
          onPress={() => onChange({ ...filter, category: 'archived' })}
        />
      ) : (
        <AppButton
          label="Show the whole shelf"
          mode="contained-tonal"
          onPress={() => onChange(DEFAULT_BOTTLE_FILTER)}
        />
      )}
    </EmptyState>
  );
}
