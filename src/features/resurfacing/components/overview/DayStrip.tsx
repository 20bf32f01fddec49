import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { getAnniversaryEmotions } from '../../../../db/queries/yearOverview';
import {
  addDays,
  DAYS_PER_WEEK,
  parseDate,
  type CalendarDate,
} from '../../../../domain/calendar/calendarDate';
import {
  formatLongDate,
  getWeekdayName,
} from '../../../../domain/calendar/dateFormat';
import { listWeekDates } from '../../../../domain/calendar/isoWeek';
import {
  AppIconButton,
  AppPressable,
  AppText,
  ColorDot,
  getEmotionColor,
  useQuery,
} from '../../../../shared';
import { useAppStore } from '../../../../store/StoreContext';
import { COMPACT_MAX_FONT_SCALE, RADIUS, SPACING } from '../../../../theme';

interface DayStripProps {
  selectedDate: CalendarDate;
  onSelectDate: (date: CalendarDate) => void;
}

/** The days of the selected week. A dot marks each day that has an anniversary. */
export function DayStrip({
  selectedDate,
  onSelectDate,
}: DayStripProps): ReactNode {
  const { colors } = useTheme();
  const today = useAppStore((state) => state.today);
  const dates = listWeekDates(selectedDate);
  const emotions = useQuery('entries', getAnniversaryEmotions, dates).data;

  return (
    <View style={styles.strip}>
      <AppIconButton
        icon="chevron-left"
        label="Previous week"
        onPress={() => onSelectDate(addDays(selectedDate, -DAYS_PER_WEEK))}
      />
      {dates.map((date) => {
        const isSelected = date === selectedDate;
        const emotion = emotions?.get(date);
        return (
          <AppPressable
            key={date}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={formatLongDate(date)}
            accessibilityHint={
              emotion === undefined ? undefined : 'Has an anniversary'
            }
            onPress={() => onSelectDate(date)}
            style={[
              styles.day,
              {
                backgroundColor: isSelected
                  ? colors.primary
                  : colors.background,
                borderColor:
                  date === today || isSelected
                    ? colors.primary
                    : colors.background,
              },
            ]}
          >
            <AppText
              variant="label"
              color={isSelected ? 'onPrimary' : 'onSurfaceVariant'}
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {getWeekdayName(date).charAt(0)}
            </AppText>
            <AppText
              variant="button"
              color={isSelected ? 'onPrimary' : 'onSurface'}
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {parseDate(date).day}
            </AppText>
            <ColorDot
              size={6}
              color={
                emotion === undefined ? 'transparent' : getEmotionColor(emotion)
              }
            />
          </AppPressable>
        );
      })}
      <AppIconButton
        icon="chevron-right"
        label="Next week"
        onPress={() => onSelectDate(addDays(selectedDate, DAYS_PER_WEEK))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    alignItems: 'center',
    flexDirection: 'row',
    paddingBottom: SPACING.xs,
  },
  day: {
    alignItems: 'center',
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    flex: 1,
    paddingVertical: 5,
  },
});
