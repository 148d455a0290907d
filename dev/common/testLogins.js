export const SAMPLE_LOGINS = [
  { id: 'jiwoo', name: 'Jiwoo', description: 'Sample couple, 20 months of dates' },
  { id: 'minjun', name: 'Minjun', description: 'Sample couple, the other partner' },
];

export const TEST_LOGINS = [
  ...SAMPLE_LOGINS,
  { id: 'seoyeon', name: 'Seoyeon', description: 'Starts empty' },
  { id: 'doyun', name: 'Doyun', description: 'Starts empty' },
];

/** The Auth emulator accepts plain JSON claims in place of a signed Google ID token. */
export function createTestIdToken({ id, name }) {
  return JSON.stringify({ sub: id, email: `${id}@example.com`, email_verified: true, name });
}
