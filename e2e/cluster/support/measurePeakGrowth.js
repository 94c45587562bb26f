const SAMPLE_INTERVAL_MS = 50;

/** Resolves to the largest rise of `readValue()` above its first value while `action()` runs. */
export const measurePeakGrowth = async (readValue, action) => {
  const samples = [readValue()];
  const timer = setInterval(() => samples.push(readValue()), SAMPLE_INTERVAL_MS);
  await action().finally(() => clearInterval(timer));
  return Math.max(...samples, readValue()) - samples[0];
};
