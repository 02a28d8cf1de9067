import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polyline } from 'react-native-svg';
import { AppText } from '@/components/ui/AppText';
import { type CalendarDate, formatShortDate, getUtcDate } from '@/domain/dates';
import {
  calculateChartScale,
  calculateChartX,
  calculateChartY,
  describeIttPoints,
  type IttPoint,
} from '@/domain/trend-chart';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { spacing } from '@/theme/metrics';
import { useColors } from '@/theme/theme-context';
import { typography } from '@/theme/typography';

const PLOT_HEIGHT = 132;
const MARKER_RADIUS = 3;
const HIGHLIGHT_RADIUS = 6;
/** Closer points are drawn as a thin line without markers. */
const MIN_MARKER_SPACING = 9;

type Props = {
  /** In time order, and not empty. */
  points: IttPoint[];
  highlightedIndex: number;
  today: CalendarDate;
};

function formatAxisDate(point: IttPoint, today: CalendarDate): string {
  const date = getUtcDate(point.takenAt);
  return date === today ? 'Today' : formatShortDate(date, today);
}

/** The axis labels are text views, since SVG text ignores the system's text size. */
export function IttChart({ points, highlightedIndex, today }: Props): ReactNode {
  const colors = useColors();
  const { fontScale } = useWindowLayout();
  const [width, setWidth] = useState(0);

  const height = PLOT_HEIGHT * Math.max(1, fontScale);
  // Half a label's height puts each grid line at the centre of its label.
  const insetY = (typography.caption.lineHeight * fontScale) / 2;
  const frame = { width, height, insetX: HIGHLIGHT_RADIUS + 1, insetY };
  const scale = calculateChartScale(points.map((point) => point.ittCelsius));
  const coordinates = points.map((point, index) => ({
    x: calculateChartX(index, points.length, frame),
    y: calculateChartY(point.ittCelsius, scale, frame),
  }));
  const highlighted = coordinates[highlightedIndex];
  const hasMarkers = width / points.length >= MIN_MARKER_SPACING;
  const endPoints = points.filter((_, index) => index === 0 || index === points.length - 1);

  return (
    <View accessible role="img" aria-label={describeIttPoints(points)} style={styles.chart}>
      <View style={[styles.valueAxis, { height }]}>
        {[...scale.ticks].reverse().map((tick) => (
          <AppText key={tick} variant="caption" color="muted" align="right" isTabular>
            {tick}
          </AppText>
        ))}
      </View>
      <View style={styles.plot} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        <Svg width="100%" height={height}>
          {scale.ticks.map((tick) => {
            const y = calculateChartY(tick, scale, frame);
            return <Line key={tick} x1={0} x2={width} y1={y} y2={y} stroke={colors.border} />;
          })}
          <Polyline
            points={coordinates.map(({ x, y }) => `${x},${y}`).join(' ')}
            fill="none"
            stroke={colors.accent}
            strokeWidth={hasMarkers ? 2.5 : 1.5}
            strokeLinejoin="round"
          />
          {hasMarkers &&
            coordinates.map(({ x, y }, index) => (
              <Circle key={index} cx={x} cy={y} r={MARKER_RADIUS} fill={colors.accent} />
            ))}
          {highlighted && width > 0 && (
            <Circle
              cx={highlighted.x}
              cy={highlighted.y}
              r={HIGHLIGHT_RADIUS}
              fill={colors.accent}
            />
          )}
        </Svg>
        <View style={[styles.dateAxis, points.length === 1 && styles.centered]}>
          {endPoints.map((point) => (
            <AppText key={point.entryId} variant="caption" color="muted">
              {formatAxisDate(point, today)}
            </AppText>
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: spacing.sm },
  valueAxis: { justifyContent: 'space-between' },
  plot: { flex: 1, minWidth: 0 },
  dateAxis: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.sm },
  centered: { justifyContent: 'center' },
});
