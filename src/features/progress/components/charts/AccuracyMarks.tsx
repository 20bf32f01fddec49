import type { ReactNode } from 'react';
import { useTheme } from 'react-native-paper';
import { G, Path, Text } from 'react-native-svg';

import type { Point } from '../../../../domain/art/polarGeometry';
import type { AccuracyTrend } from '../../../../domain/progress/accuracyTrend';
import { formatPercentage } from '../../../../domain/text/textFormat';
import {
  calculateAccuracy,
  type Score,
} from '../../../../domain/training/accuracy';
import { FONT_FAMILIES } from '../../../../theme';
import { AreaLine } from './AreaLine';
import {
  buildDotsPath,
  getIndexRatio,
  projectPoint,
  type PlotArea,
} from './plotGeometry';

const GRID_ACCURACIES = [0, 0.5, 1];
/** From this many scores the dots are smaller, so that fewer overlap. */
const DENSE_SCORE_COUNT = 150;

interface AccuracyMarksProps {
  scores: readonly Score[];
  trend: AccuracyTrend;
  area: PlotArea;
}

/** The parts of the accuracy chart that do not change with the selection. */
export function AccuracyMarks({
  scores,
  trend,
  area,
}: AccuracyMarksProps): ReactNode {
  const { colors } = useTheme();
  const isSmoothed = trend.windowSize > 1;

  function projectScore(index: number, accuracy: number): Point {
    return projectPoint(area, getIndexRatio(index, scores.length), accuracy);
  }

  const scorePoints = scores.map((score, index) =>
    projectScore(index, calculateAccuracy(score)),
  );
  const trendPoints = trend.points.map(({ scoreIndex, accuracy }) =>
    projectScore(scoreIndex, accuracy),
  );

  return (
    <>
      {GRID_ACCURACIES.map((accuracy) => {
        const { x, y } = projectPoint(area, 0, accuracy);
        return (
          <G key={accuracy}>
            <Text
              y={y + 4}
              fill={colors.onSurfaceVariant}
              fontFamily={FONT_FAMILIES.regular}
              fontSize={11}
            >
              {formatPercentage(accuracy)}
            </Text>
            <Path
              d={`M${x} ${y}H${area.right}`}
              stroke={colors.outlineVariant}
            />
          </G>
        );
      })}
      {isSmoothed && (
        <Path
          d={buildDotsPath(scorePoints)}
          stroke={colors.primary}
          strokeOpacity={0.28}
          strokeWidth={scores.length < DENSE_SCORE_COUNT ? 4.5 : 2.5}
          strokeLinecap="round"
        />
      )}
      <AreaLine
        points={trendPoints}
        markerPoints={isSmoothed ? [] : scorePoints}
        baselineY={area.bottom}
      />
    </>
  );
}
