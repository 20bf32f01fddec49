import type { AccessibilityProps } from 'react-native';

interface AdjustableOptions {
  label: string;
  valueText: string;
  index: number;
  itemCount: number;
  onChange: (index: number) => void;
}

/** Returns the View props that let a screen reader step through the items of a chart. */
export function getAdjustableProps({
  label,
  valueText,
  index,
  itemCount,
  onChange,
}: AdjustableOptions): AccessibilityProps {
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    accessibilityLabel: label,
    'aria-valuetext': valueText,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction({ nativeEvent }) {
      const nextIndex =
        index + (nativeEvent.actionName === 'increment' ? 1 : -1);
      if (nextIndex >= 0 && nextIndex < itemCount) {
        onChange(nextIndex);
      }
    },
  };
}
