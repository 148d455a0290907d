export function buildSampleAnniversaries() {
  return [];
}
