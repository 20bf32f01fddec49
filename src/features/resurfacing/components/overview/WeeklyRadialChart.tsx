import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useTheme } from 'react-native-paper';
import Svg, { Rect } from 'react-native-svg';

import type { Point } from '../../../../domain/art/polarGeometry';
import {
  getYear,
  type CalendarDate,
} from '../../../../domain/calendar/calendarDate';
import { formatWeekRange } from '../../../../domain/calendar/dateFormat';
import { getIsoWeek } from '../../../../domain/calendar/isoWeek';
import { sumEntryCounts } from '../../../../domain/resurfacing/dateMatches';
import type { WeekSpoke } from '../../../../domain/resurfacing/weekSpokes';
import { formatCount } from '../../../../domain/text/textFormat';
import { AppText, getAdjustableProps } from '../../../../shared';
import {
  CHART_SIZE,
  getDotDistance,
  getSpokeDegrees,
  getWeekNumberAt,
} from './chartGeometry';
import { ChartMarks } from './ChartMarks';
import { createRingGesture } from './createRingGesture';

const MARKER_RADIUS = 7;
/** Touches nearer to the centre than this select nothing. */
const DEAD_ZONE_RADIUS = 48;

interface WeeklyRadialChartProps {
  spokes: readonly WeekSpoke[];
  selectedDate: CalendarDate;
  onSelectWeek: (weekNumber: number) => void;
}

export function WeeklyRadialChart({
  spokes,
  selectedDate,
  onSelectWeek,
}: WeeklyRadialChartProps): ReactNode {
  const { colors } = useTheme();
  const size = Math.min(CHART_SIZE, useWindowDimensions().width);
  const { weekNumber } = getIsoWeek(selectedDate);
  const selectedSpoke = spokes[weekNumber - 1];
  const countLabel = formatCount(selectedSpoke?.entryCount ?? 0, 'smell');
  const lastDotDistance = getDotDistance(
    Math.max(1, selectedSpoke?.dotEmotions.length ?? 0) - 1,
  );

  function handleTouch({ x, y }: Point): void {
    const point = { x: x - size / 2, y: y - size / 2 };
    if (Math.hypot(point.x, point.y) > DEAD_ZONE_RADIUS) {
      onSelectWeek(getWeekNumberAt(point, spokes.length));
    }
  }

  const gesture = createRingGesture(size, handleTouch);

  return (
    <GestureDetector gesture={gesture}>
      <View
        {...getAdjustableProps({
          label: `Weeks of the year, with ${formatCount(sumEntryCounts(spokes), 'smell')} in all`,
          valueText: `Week ${weekNumber}, ${formatWeekRange(selectedDate)}, ${countLabel}`,
          index: weekNumber - 1,
          itemCount: spokes.length,
          onChange: (index) => onSelectWeek(index + 1),
        })}
        style={styles.chart}
      >
        <Svg
          width={size}
          height={size}
          viewBox={`${-CHART_SIZE / 2} ${-CHART_SIZE / 2} ${CHART_SIZE} ${CHART_SIZE}`}
        >
          <ChartMarks spokes={spokes} />
          <Rect
            transform={`rotate(${getSpokeDegrees(weekNumber, spokes.length)})`}
            x={-MARKER_RADIUS}
            y={-lastDotDistance - MARKER_RADIUS - 1}
            width={MARKER_RADIUS * 2}
            height={lastDotDistance - getDotDistance(0) + MARKER_RADIUS * 2 + 2}
            rx={MARKER_RADIUS}
            fill="none"
            stroke={colors.primary}
            strokeWidth={1.5}
          />
        </Svg>
        <View style={styles.center}>
          <AppText
            variant="label"
            color="onSurfaceVariant"
            allowFontScaling={false}
          >
            {getYear(selectedDate)}
          </AppText>
          <AppText variant="sectionTitle" allowFontScaling={false}>
            {formatWeekRange(selectedDate)}
          </AppText>
          <AppText
            variant="label"
            color="onSurfaceVariant"
            isCentered
            allowFontScaling={false}
            style={styles.summary}
          >
            Week {weekNumber} · {countLabel}
          </AppText>
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  chart: { alignSelf: 'center' },
  center: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    gap: 2,
    justifyContent: 'center',
    paddingBottom: 6,
    pointerEvents: 'none',
  },
  summary: { maxWidth: 132 },
});
