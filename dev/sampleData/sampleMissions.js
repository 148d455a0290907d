export function buildSampleMissions() {
  return [];
}
