import { scaleLinear, type ScaleLinear } from 'd3-scale';
import { line } from 'd3-shape';
import { clamp, range as listIntegers, uniq } from 'es-toolkit';

import type { ReadingContext } from '../../shared/database/enums';
import { i18n } from '../../shared/i18n/i18n';
import { formatDate } from '../../shared/locale/formatDateTime';
import type { ColorName } from '../../shared/theme/palette';
import { addCalendarDays, countDaysBetween } from '../../shared/time/calendarDate';
import { buildMarkerPath, SERIES_COLORS } from './chartSeries';
import type { Trend } from './trend';

// Lengths are multiples of the font size, so that the chart scales with its labels.
const MARGIN_EM = { top: 2.4, bottom: 2, left: 2.4 };
const DATE_AXIS_INSET_EM = { left: 3.4, right: 2.2 };
const LABEL_GAP_EM = 0.4;
const DATE_LABEL_WIDTH_EM = 5.2;
const MARKER_SIZE_EM = { min: 0.4, max: 0.65 };

const VALUE_TICK_COUNT = 4;
/** Extends the value axis, so that a steady value does not look like a large swing. */
const VALUE_PADDING = 5;
/** Each divides the six steps of a week, so that its labels are evenly spaced. */
const DATE_STEP_COUNTS = [6, 3, 2];
/** A longer range is labelled by month and year. */
const MAX_DAY_COUNT_WITH_DAY_LABELS = 240;

type ChartSize = { width: number; height: number; fontSize: number };

type Scales = { x: ScaleLinear<number, number>; y: ScaleLinear<number, number> };

type Position = { x: number; y: number };

/** `y` is the baseline. */
export type ChartLabel = Position & { text: string; anchor: 'start' | 'middle' | 'end' };

/** An SVG path whose origin is at `x`, `y`. */
export type ChartShape = Position & {
  path: string;
  color: ColorName;
  /** Omitted for a filled shape. */
  strokeWidth?: number;
};

/** The origin is the top left corner. Shapes are in drawing order. */
type ChartGeometry = { shapes: ChartShape[]; labels: ChartLabel[] };

const buildStroke = (paths: string[], color: ColorName, strokeWidth: number): ChartShape => ({
  x: 0,
  y: 0,
  path: paths.join(''),
  color,
  strokeWidth,
});

const getLastDayOffset = ({ range }: Trend): number =>
  countDaysBetween(range.firstDate, range.lastDate);

const createScales = (trend: Trend, { width, height, fontSize }: ChartSize): Scales => {
  const min = Math.min(...trend.summaries.map(summary => summary.min));
  const max = Math.max(...trend.summaries.map(summary => summary.max));
  return {
    x: scaleLinear()
      .domain([0, getLastDayOffset(trend)])
      .range([DATE_AXIS_INSET_EM.left * fontSize, width - DATE_AXIS_INSET_EM.right * fontSize]),
    y: scaleLinear()
      .domain([Math.max(0, min - VALUE_PADDING), max + VALUE_PADDING])
      .range([height - MARGIN_EM.bottom * fontSize, MARGIN_EM.top * fontSize])
      .nice(VALUE_TICK_COUNT),
  };
};

const buildValueAxis = (trend: Trend, { y }: Scales, size: ChartSize): ChartGeometry => {
  const left = MARGIN_EM.left * size.fontSize;
  const gap = LABEL_GAP_EM * size.fontSize;
  const ticks = y.ticks(VALUE_TICK_COUNT);
  const gridLines = ticks.map(tick => `M${left},${y(tick)}H${size.width}`);
  const unit = i18n.t(`insights:metrics.${trend.metric}.unit`);
  return {
    shapes: [buildStroke(gridLines, 'outlineVariant', 1)],
    labels: [
      { text: unit, x: 0, y: size.fontSize, anchor: 'start' },
      ...ticks.map((tick): ChartLabel => ({
        text: String(tick),
        x: left - gap,
        y: y(tick) + gap,
        anchor: 'end',
      })),
    ],
  };
};

/** Labels the first date, the last date and as many dates between them as fit. */
const buildDateAxis = (trend: Trend, { x }: Scales, size: ChartSize): ChartGeometry => {
  const { height, fontSize } = size;
  const lastOffset = getLastDayOffset(trend);
  const fittingStepCount = Math.floor((x(lastOffset) - x(0)) / (DATE_LABEL_WIDTH_EM * fontSize));
  const stepCount = DATE_STEP_COUNTS.find(count => count <= fittingStepCount) ?? 1;
  const offsets = uniq(
    listIntegers(stepCount + 1).map(index => Math.round((index * lastOffset) / stepCount)),
  );
  const dateStyle = lastOffset < MAX_DAY_COUNT_WITH_DAY_LABELS ? 'monthDay' : 'monthYear';
  const gap = LABEL_GAP_EM * fontSize;
  const axisY = height - MARGIN_EM.bottom * fontSize;
  const tickMarks = offsets.map(offset => `M${x(offset)},${axisY}v${gap}`);
  return {
    shapes: [buildStroke(tickMarks, 'outline', 1)],
    labels: offsets.map(offset => ({
      text: formatDate(addCalendarDays(trend.range.firstDate, offset), dateStyle),
      x: x(offset),
      y: height - gap,
      anchor: 'middle',
    })),
  };
};

/** Only resting averages are joined by a line, since the others are not comparable over time. */
const buildSeries = (
  trend: Trend,
  context: ReadingContext,
  { x, y }: Scales,
  markerSize: number,
): ChartShape[] => {
  const points = trend.points.filter(point => point.context === context);
  const positions = points.map(point => ({ x: x(point.dayOffset), y: y(point.average) }));
  const extentBars = points.map(
    ({ dayOffset, min, max }) => `M${x(dayOffset)},${y(min)}V${y(max)}`,
  );
  const trendLine =
    context === 'resting'
      ? line<Position>(
          point => point.x,
          point => point.y,
        )(positions)
      : null;
  const color = SERIES_COLORS[context];
  const path = buildMarkerPath(context, markerSize);
  return [
    buildStroke([...extentBars, trendLine ?? ''], color, markerSize / 4),
    ...positions.map(position => ({ ...position, path, color })),
  ];
};

/** Lays out a trend that has at least one reading, for the screen and for the report. */
export const buildChartGeometry = (trend: Trend, size: ChartSize): ChartGeometry => {
  const scales = createScales(trend, size);
  const axes = [buildValueAxis(trend, scales, size), buildDateAxis(trend, scales, size)];
  const bucketWidth = (size.width * trend.bucketDayCount) / (getLastDayOffset(trend) + 1);
  const markerSize = clamp(
    bucketWidth / 2,
    MARKER_SIZE_EM.min * size.fontSize,
    MARKER_SIZE_EM.max * size.fontSize,
  );
  return {
    shapes: [
      ...axes.flatMap(({ shapes }) => shapes),
      ...trend.summaries.flatMap(({ context }) => buildSeries(trend, context, scales, markerSize)),
    ],
    labels: axes.flatMap(({ labels }) => labels),
  };
};
