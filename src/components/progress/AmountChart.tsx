import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Path, Text as SvgText } from 'react-native-svg';

import { countDaysBetween } from '@/engines/calendar/dates';
import {
  getAmountRange,
  getAmountY,
  listAxisAmounts,
  listAxisDates,
  plotSeries,
  toLinePath,
  type PlotPoint,
} from '@/engines/progress/chartLayout';
import { reduceSeries, type Series, type SeriesSummary } from '@/engines/progress/series';
import { formatDate } from '@/text/formatDate';
import { textStyles, useTheme } from '@/theme';

export const MAX_CHART_POINT_COUNT = 48;

const HEIGHT = 216;
const INITIAL_WIDTH = 240;
const AXIS_WIDTH = 26;
/** Leaves room for half a date label beside the first and the last point. */
const PLOT_INSET = 16;
const MAX_DOTTED_POINT_COUNT = 18;
/** The dates of a longer span show their year instead of their day. */
const MAX_DAY_LABEL_DAY_COUNT = 300;

const LABEL_STYLE = {
  fontFamily: textStyles.micro.fontFamily,
  fontSize: textStyles.micro.fontSize,
};

const LINE_STYLE = {
  fill: 'none',
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;

/** A solid line, dotted across long breaks, with the latest point emphasised. */
function SeriesLine({ points }: { points: PlotPoint[] }): ReactElement {
  const { colors } = useTheme();
  const lastPoint = points.at(-1);
  const isIsolated = (point: PlotPoint, index: number): boolean =>
    (index === 0 || point.isAfterGap) && points[index + 1]?.isAfterGap === true;
  const dots = points.length <= MAX_DOTTED_POINT_COUNT ? points : points.filter(isIsolated);
  return (
    <G>
      <Path
        {...LINE_STYLE}
        stroke={colors.primary}
        d={toLinePath(points, (end) => !end.isAfterGap)}
        strokeWidth={2.5}
      />
      <Path
        {...LINE_STYLE}
        stroke={colors.primary}
        d={toLinePath(points, (end) => end.isAfterGap)}
        strokeWidth={2}
        strokeDasharray="1 6"
      />
      {dots.map(({ x, y }, index) => (
        <Circle
          key={index}
          {...LINE_STYLE}
          stroke={colors.primary}
          cx={x}
          cy={y}
          r={3.5}
          strokeWidth={2}
          fill={colors.card}
        />
      ))}
      {lastPoint && (
        <Circle
          cx={lastPoint.x}
          cy={lastPoint.y}
          r={7.5}
          fill={colors.primary}
          stroke={colors.card}
          strokeWidth={2}
        />
      )}
    </G>
  );
}

interface AmountChartProps {
  series: Series;
  summary: SeriesSummary;
  /** The text equivalent. */
  label: string;
}

export function AmountChart({ series, summary, label }: AmountChartProps): ReactElement {
  const { colors } = useTheme();
  const [width, setWidth] = useState(INITIAL_WIDTH);
  const area = {
    left: AXIS_WIDTH + PLOT_INSET,
    right: width - PLOT_INSET - 12,
    top: 10,
    bottom: HEIGHT - 26,
  };
  const axisAmounts = listAxisAmounts(getAmountRange(series).max);
  const range = { min: 0, max: Math.max(...axisAmounts) };
  const points = plotSeries(reduceSeries(series, MAX_CHART_POINT_COUNT), range, area);
  const dayCount = countDaysBetween(summary.first.date, summary.last.date);
  const datePattern = dayCount > MAX_DAY_LABEL_DAY_COUNT ? 'shortMonthYear' : 'shortDayMonth';

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <Svg width={width} height={HEIGHT}>
        {dayCount > 0 && (
          <Path d={`${toLinePath(points)} V${area.bottom} H${area.left} Z`} fill={colors.stage} />
        )}
        {axisAmounts.map((amount) => {
          const y = getAmountY(amount, range, area);
          return (
            <G key={amount}>
              <Line x1={AXIS_WIDTH} x2={width} y1={y} y2={y} stroke={colors.track} />
              <SvgText
                {...LABEL_STYLE}
                fill={colors.textMuted}
                x={AXIS_WIDTH - 8}
                y={y + 4}
                textAnchor="end"
              >
                {amount}
              </SvgText>
            </G>
          );
        })}
        {listAxisDates(summary.first.date, summary.last.date, area).map(({ date, x }) => (
          <SvgText
            key={date}
            {...LABEL_STYLE}
            fill={colors.textMuted}
            x={x}
            y={HEIGHT - 5}
            textAnchor="middle"
          >
            {formatDate(date, datePattern)}
          </SvgText>
        ))}
        <SeriesLine points={points} />
      </Svg>
    </View>
  );
}
