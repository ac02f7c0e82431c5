import {
  buildLinePath,
  buildPriceSeries,
  createChartScales,
  getPriceAt,
} from './priceChart';

function buildSeries(
  changes: [number, number | null][],
  rangeStart = -Infinity,
  now = 30,
) {
  return buildPriceSeries(
    changes.map(([time, cents]) => ({ time, cents })),
    rangeStart,
    now,
  )!;
}

test('a price holds until the next change', () => {
  const series = buildSeries([
    [1, 50000],
    [21, 40000],
  ]);

  expect([11, 21, 30].map(day => getPriceAt(series, day))).toEqual([
    50000, 40000, 40000,
  ]);
});

test('the price in effect at the start of the range carries into it', () => {
  const series = buildSeries(
    [
      [1, 100],
      [5, 500],
      [21, 400],
    ],
    10,
  );

  expect(series.steps[0]).toEqual({ startTime: 10, endTime: 21, cents: 500 });
});

test('a low from before the range is ignored', () => {
  const series = buildSeries(
    [
      [1, 100],
      [5, 500],
      [21, 400],
    ],
    10,
  );

  expect(series.lowStep.cents).toBe(400);
});

test('there is no price while nothing is in stock', () => {
  const series = buildSeries([
    [1, 500],
    [10, null],
    [20, 400],
  ]);

  expect(getPriceAt(series, 15)).toBeNull();
});

test('the line has a gap while nothing is in stock', () => {
  const series = buildSeries([
    [0, 600],
    [5, 500],
    [10, null],
    [20, 400],
  ]);

  const path = buildLinePath(
    series.steps,
    createChartScales(series, 30, 100, 0),
  );

  expect(path).toBe('M0 0H5V50H10M20 100H30');
});

test('a range with nothing in stock has no series', () => {
  expect(
    buildSeries(
      [
        [1, 500],
        [5, null],
      ],
      10,
    ),
  ).toBeNull();
});

test('the ticks enclose any series', () => {
  const prices = [1, 99, 100, 1999, 11900, 19999, 20000, 64999, 99999, 1299999];
  const pairs = prices.flatMap(low =>
    prices.filter(high => high >= low).map(high => [low, high]),
  );

  const failures = pairs.filter(([low, high]) => {
    const { ticks } = createChartScales(
      buildSeries([
        [1, high],
        [2, low],
      ]),
      300,
      100,
      0,
    );
    return ticks[0] > low || ticks[2] < high || ticks[0] === ticks[2];
  });

  expect(failures).toEqual([]);
});

test('the ticks are multiples of their interval', () => {
  const series = buildSeries([
    [1, 19999],
    [2, 11900],
  ]);

  const { ticks } = createChartScales(series, 300, 100, 0);

  expect(ticks).toEqual([10000, 15000, 20000]);
});
