import type {MatchHealth} from 'features/health';

import type {RallyRecord} from './rallyRecords';

/** Samples further apart than this are not interpolated. */
export const MAX_SAMPLE_INTERVAL_MS = 120_000;

/** How far a rally may be from its only nearby sample. */
const MAX_SAMPLE_AGE_MS = 30_000;

type HeartRateSample = MatchHealth['heartRateSamples'][number];

export type HeartRateAnalysis = {
  /** At least two, in ascending time order. */
  samples: HeartRateSample[];
  averageBpm: number;
  minBpm: number;
  maxBpm: number;
  /** The rallies that ended while the heart rate was measured. */
  markers: {rally: RallyRecord; bpm: number}[];
};

function estimateBpm(
  timestampMs: number,
  before: HeartRateSample | undefined,
  after: HeartRateSample | undefined,
): number | null {
  if (before && after) {
    const intervalMs = after.timestampMs - before.timestampMs;
    if (intervalMs <= MAX_SAMPLE_INTERVAL_MS) {
      const fraction = (timestampMs - before.timestampMs) / intervalMs;
      return before.bpm + (after.bpm - before.bpm) * fraction;
    }
  }
  const nearby = [before, after].find(
    sample =>
      sample && Math.abs(sample.timestampMs - timestampMs) <= MAX_SAMPLE_AGE_MS,
  );
  return nearby?.bpm ?? null;
}

/** Null with fewer than two samples. */
export function analyzeHeartRate(
  rallies: readonly RallyRecord[],
  unsortedSamples: readonly HeartRateSample[],
): HeartRateAnalysis | null {
  if (unsortedSamples.length < 2) {
    return null;
  }
  const samples = [...unsortedSamples].sort(
    (first, second) => first.timestampMs - second.timestampMs,
  );
  let afterIndex = 0;
  const markers = rallies.flatMap(rally => {
    while (
      afterIndex < samples.length &&
      samples[afterIndex].timestampMs < rally.timestampMs
    ) {
      afterIndex++;
    }
    const bpm = estimateBpm(
      rally.timestampMs,
      samples[afterIndex - 1],
      samples[afterIndex],
    );
    return bpm === null ? [] : [{rally, bpm}];
  });
  const values = samples.map(sample => sample.bpm);
  return {
    samples,
    averageBpm: values.reduce((sum, bpm) => sum + bpm) / values.length,
    minBpm: values.reduce((min, bpm) => Math.min(min, bpm)),
    maxBpm: values.reduce((max, bpm) => Math.max(max, bpm)),
    markers,
  };
}
