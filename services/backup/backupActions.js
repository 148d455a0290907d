export function createBackupActions() {
  return {};
}
