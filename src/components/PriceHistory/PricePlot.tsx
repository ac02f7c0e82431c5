import Svg, { Circle, Line, Path } from 'react-native-svg';

import { opacities, sizes, useTheme } from '../../libs/theme';
import {
  buildAreaPath,
  buildLinePath,
  getPriceAt,
  isLowCurrent,
  type ChartScales,
  type PriceSeries,
} from '../../libs/utils/priceChart';

interface PricePlotProps {
  series: PriceSeries;
  scales: ChartScales;
  width: number;
  /** The time under the finger. */
  selectedTime: number | null;
}

export function PricePlot({
  series,
  scales,
  width,
  selectedTime,
}: PricePlotProps) {
  const { colors } = useTheme();
  const { getX, getY } = scales;
  const { lowStep } = series;
  const markerTime = selectedTime ?? series.endTime;
  const markerCents = getPriceAt(series, markerTime);
  const marker = {
    r: sizes.chartMarker,
    stroke: colors.background,
    strokeWidth: sizes.borderThick,
  };
  // A low that still holds is marked at the end of the line, on the current price.
  const lowTime = isLowCurrent(series)
    ? lowStep.endTime
    : (lowStep.startTime + lowStep.endTime) / 2;
  return (
    <Svg width={width} height={sizes.chart}>
      {scales.ticks.map(cents => (
        <Line
          key={cents}
          x1={0}
          x2={width}
          y1={getY(cents)}
          y2={getY(cents)}
          stroke={colors.border}
        />
      ))}
      <Path
        d={buildAreaPath(series.steps, scales, getY(scales.ticks[0]))}
        fill={colors.accentFill}
        fillOpacity={opacities.area}
      />
      <Path
        d={buildLinePath(series.steps, scales)}
        fill="none"
        stroke={colors.accentFill}
        strokeWidth={sizes.borderThick}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
      {selectedTime !== null && (
        <Line
          x1={getX(selectedTime)}
          x2={getX(selectedTime)}
          y1={0}
          y2={sizes.chart}
          stroke={colors.textMuted}
        />
      )}
      {markerCents !== null && (
        <Circle
          {...marker}
          cx={getX(markerTime)}
          cy={getY(markerCents)}
          fill={colors.accentFill}
        />
      )}
      <Circle
        {...marker}
        cx={getX(lowTime)}
        cy={getY(lowStep.cents)}
        fill={colors.success}
      />
    </Svg>
  );
}
