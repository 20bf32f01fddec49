import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { countDaysBetween } from '../../../../domain/calendar/calendarDate';
import { formatShortDate } from '../../../../domain/calendar/dateFormat';
import type { FirstUseDates } from '../../../../domain/lexicon/cardUsage';
import { buildVocabularyGrowth } from '../../../../domain/progress/vocabularyGrowth';
import { formatCount } from '../../../../domain/text/textFormat';
import { AppText } from '../../../../shared';
import { useAppStore } from '../../../../store/StoreContext';
import { AreaLine } from './AreaLine';
import { projectPoint } from './plotGeometry';
import { useLayoutWidth } from './useLayoutWidth';

const CHART_HEIGHT = 40;
/** Leaves room for the marker on the last point. */
const PLOT_INSET = 4;

export function VocabularyChart({
  firstUseDates,
}: {
  firstUseDates: FirstUseDates;
}): ReactNode {
  const { width, onLayout } = useLayoutWidth();
  const today = useAppStore((state) => state.today);
  const growth = buildVocabularyGrowth(firstUseDates, today);
  const start = growth.at(0);
  const end = growth.at(-1);
  if (start === undefined || end === undefined) {
    return (
      <AppText variant="caption" color="onSurfaceVariant">
        Grows as you add notes to smells and bottles
      </AppText>
    );
  }

  const area = {
    left: PLOT_INSET,
    right: width - PLOT_INSET,
    top: PLOT_INSET,
    bottom: CHART_HEIGHT - PLOT_INSET,
  };
  const dayCount = countDaysBetween(start.date, end.date);
  const points = growth.map(({ date, cardCount }) =>
    projectPoint(
      area,
      countDaysBetween(start.date, date) / dayCount,
      cardCount / end.cardCount,
    ),
  );

  return (
    <View
      accessible
      role="img"
      accessibilityLabel={`Grown to ${formatCount(end.cardCount, 'word')} since ${formatShortDate(start.date)}`}
      onLayout={onLayout}
      style={styles.chart}
    >
      {width > 0 && (
        <Svg width={width} height={CHART_HEIGHT}>
          <AreaLine
            points={points}
            markerPoints={points.slice(-1)}
            baselineY={area.bottom}
          />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT, marginTop: 'auto' },
});
