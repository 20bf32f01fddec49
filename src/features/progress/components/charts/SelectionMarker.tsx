import type { ReactNode } from 'react';
import { useTheme } from 'react-native-paper';
import { Circle, Path } from 'react-native-svg';

import { getItemAt } from '../../../../domain/collections/arrays';
import {
  calculateAccuracy,
  type Score,
} from '../../../../domain/training/accuracy';
import { getIndexRatio, projectPoint, type PlotArea } from './plotGeometry';

interface SelectionMarkerProps {
  scores: readonly Score[];
  selectedIndex: number;
  area: PlotArea;
}

export function SelectionMarker({
  scores,
  selectedIndex,
  area,
}: SelectionMarkerProps): ReactNode {
  const { colors } = useTheme();
  const { x, y } = projectPoint(
    area,
    getIndexRatio(selectedIndex, scores.length),
    calculateAccuracy(getItemAt(scores, selectedIndex)),
  );
  return (
    <>
      <Path
        d={`M${x} ${area.top}V${area.bottom}`}
        stroke={colors.outline}
        strokeDasharray="2 4"
      />
      <Circle cx={x} cy={y} r={9} fill={colors.primary} fillOpacity={0.18} />
      <Circle cx={x} cy={y} r={4.5} fill={colors.primary} />
    </>
  );
}
