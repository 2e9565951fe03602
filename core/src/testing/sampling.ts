import { normalizeFix } from '../recording/fix';
import { createSamplerState, finishSegment, sampleFixes } from '../recording/sampler';
import { extendStatistics, sumStatistics } from '../trips/statistics';

/** Samples `batches` of raw fixes from Record to Stop. */
export function recordBatches(batches, startTimeMs) {
  let state = createSamplerState(startTimeMs);
  const runs = [[]];
  const applyResult = (result) => {
    state = result.state;
    runs.push(runs.pop().concat(result.runs[0]), ...result.runs.slice(1));
  };
  for (const fixes of batches) applyResult(sampleFixes(state, fixes.map(normalizeFix).filter(Boolean)));
  applyResult(finishSegment(state));
  const segments = runs.filter((samples) => samples.length > 0);
  const statistics = sumStatistics(segments.map((points) => extendStatistics(points)));
  return { segments, samples: segments.flat(), ...statistics };
}
