export function buildSampleSpins() {
  return [];
}
