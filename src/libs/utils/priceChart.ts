/** From `time` on, the price is `cents`; null means that nothing was in stock. */
export interface PriceChange {
  time: number;
  cents: number | null;
}

/** A period with one in-stock price. */
export interface PriceStep {
  startTime: number;
  endTime: number;
  cents: number;
}

export interface PriceSeries {
  startTime: number;
  endTime: number;
  steps: PriceStep[];
  /** The latest of the cheapest steps. */
  lowStep: PriceStep;
  highCents: number;
}

export interface ChartScales {
  /** Three round prices, ascending, that enclose the series. */
  ticks: [number, number, number];
  getX: (time: number) => number;
  getY: (cents: number) => number;
  getTime: (x: number) => number;
}

const TICK_MULTIPLIERS = [1, 2, 2.5, 4, 5, 7.5, 10, 20];

/**
 * Clips `changes` (ascending) to a period. The price in effect at `rangeStart`
 * carries into it. Returns null when nothing was in stock in the period.
 */
export function buildPriceSeries(
  changes: PriceChange[],
  rangeStart: number,
  now: number,
): PriceSeries | null {
  const startTime = Math.max(rangeStart, changes[0]?.time ?? now);
  // The last change can be newer than `now`, which is updated once a minute.
  const endTime = Math.max(now, changes.at(-1)?.time ?? now);
  const steps = changes.flatMap(({ time, cents }, index) => {
    const stepEnd = changes[index + 1]?.time ?? endTime;
    return cents === null || stepEnd <= startTime
      ? []
      : [{ startTime: Math.max(time, startTime), endTime: stepEnd, cents }];
  });
  if (steps.length === 0) {
    return null;
  }
  return {
    startTime,
    endTime,
    steps,
    lowStep: steps.reduce((low, step) =>
      step.cents <= low.cents ? step : low,
    ),
    highCents: steps.reduce((high, step) => Math.max(high, step.cents), 0),
  };
}

/** The price in effect at `time`, never interpolated; null while out of stock. */
export function getPriceAt(series: PriceSeries, time: number): number | null {
  const step = series.steps.find(
    ({ startTime, endTime }) =>
      startTime <= time &&
      (time < endTime || (time === series.endTime && time === endTime)),
  );
  return step?.cents ?? null;
}

/** Whether the series ends at its low. */
export function isLowCurrent(series: PriceSeries): boolean {
  return series.lowStep.endTime === series.endTime;
}

function getTicks(lowCents: number, highCents: number): ChartScales['ticks'] {
  // At least a tenth of the price, so that a change of cents does not look like a sale.
  const span = Math.max(highCents - lowCents, highCents / 10, 100);
  const magnitude = 10 ** Math.floor(Math.log10(span / 2));
  const candidates = TICK_MULTIPLIERS.map(
    (multiplier): ChartScales['ticks'] => {
      const interval = multiplier * magnitude;
      const first = Math.floor(lowCents / interval) * interval;
      return [first, first + interval, first + 2 * interval];
    },
  );
  // The largest interval exceeds `span`, so a candidate always matches.
  return candidates.find(
    ([first, , last]) => last >= highCents && last - first >= span,
  )!;
}

/** Maps the series onto a `width` by `height` plot, keeping `inset` free for markers. */
export function createChartScales(
  series: PriceSeries,
  width: number,
  height: number,
  inset: number,
): ChartScales {
  const ticks = getTicks(series.lowStep.cents, series.highCents);
  const [minimum, , maximum] = ticks;
  const duration = series.endTime - series.startTime;
  const plotWidth = width - 2 * inset;
  return {
    ticks,
    getX: time => inset + ((time - series.startTime) / duration) * plotWidth,
    getY: cents =>
      inset + ((maximum - cents) / (maximum - minimum)) * (height - 2 * inset),
    getTime: x =>
      series.startTime +
      Math.min(Math.max((x - inset) / plotWidth, 0), 1) * duration,
  };
}

/** SVG path data for the step line, broken where nothing was in stock. */
export function buildLinePath(
  steps: PriceStep[],
  { getX, getY }: ChartScales,
): string {
  return steps
    .map((step, index) => {
      const isConnected = steps[index - 1]?.endTime === step.startTime;
      const start = isConnected
        ? `V${getY(step.cents)}`
        : `M${getX(step.startTime)} ${getY(step.cents)}`;
      return `${start}H${getX(step.endTime)}`;
    })
    .join('');
}

/** SVG path data for the fill between the steps and `baselineY`. */
export function buildAreaPath(
  steps: PriceStep[],
  { getX, getY }: ChartScales,
  baselineY: number,
): string {
  return steps
    .map(
      step =>
        `M${getX(step.startTime)} ${baselineY}V${getY(step.cents)}H${getX(step.endTime)}V${baselineY}Z`,
    )
    .join('');
}
