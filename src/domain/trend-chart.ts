import range from 'lodash/range';
import { formatDateRange, getUtcDate, type Instant } from './dates';
import { formatCount } from './text';

export type IttPoint = { entryId: string; takenAt: Instant; ittCelsius: number };

/** ticks are round values from minimum to maximum, both included. */
type ChartScale = { minimum: number; maximum: number; ticks: number[] };

type ChartFrame = { width: number; height: number; insetX: number; insetY: number };

const TICK_STEPS = [10, 20, 50, 100, 200];
const LARGEST_TICK_STEP = 500;
const MAX_INTERVAL_COUNT = 4;

/** values must not be empty. The scale spans at least two steps, so that noise looks flat. */
export function calculateChartScale(values: number[]): ChartScale {
  const lowest = Math.min(...values);
  const highest = Math.max(...values);
  const step =
    TICK_STEPS.find(
      (size) => Math.ceil(highest / size) - Math.floor(lowest / size) <= MAX_INTERVAL_COUNT,
    ) ?? LARGEST_TICK_STEP;
  const middleTick = Math.round((lowest + highest) / 2 / step) * step;
  const minimum = Math.min(Math.floor(lowest / step) * step, middleTick - step);
  const maximum = Math.max(Math.ceil(highest / step) * step, middleTick + step);
  return { minimum, maximum, ticks: range(minimum, maximum + step, step) };
}

/** Spaces the points evenly. A single point is centred. */
export function calculateChartX(index: number, pointCount: number, frame: ChartFrame): number {
  const fraction = pointCount === 1 ? 0.5 : index / (pointCount - 1);
  return frame.insetX + fraction * (frame.width - 2 * frame.insetX);
}

export function calculateChartY(value: number, scale: ChartScale, frame: ChartFrame): number {
  const fraction = (scale.maximum - value) / (scale.maximum - scale.minimum);
  return frame.insetY + fraction * (frame.height - 2 * frame.insetY);
}

/** The chart's text alternative. points is in time order. */
export function describeIttPoints(points: IttPoint[]): string {
  const [first] = points;
  const last = points.at(-1);
  if (!first || !last) return 'No ITT readings yet.';
  const dates = formatDateRange(getUtcDate(first.takenAt), getUtcDate(last.takenAt));
  if (points.length === 1) return `1 ITT reading, ${dates}: ${last.ittCelsius} °C.`;
  const values = points.map((point) => point.ittCelsius);
  return (
    `${formatCount(points.length, 'ITT reading')}, ${dates}. First ${first.ittCelsius} °C, ` +
    `latest ${last.ittCelsius} °C, lowest ${Math.min(...values)} °C, ` +
    `highest ${Math.max(...values)} °C.`
  );
}
