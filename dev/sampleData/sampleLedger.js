export function buildSampleLedger() {
  return { expenses: [], settlements: [] };
}
