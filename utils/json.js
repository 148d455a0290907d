/** Returns the value of `json`, or null when it is malformed. The caller decides what that means. */
export function parseJsonOrNull(json) {
  try {
    return JSON.parse(json);
  } catch {
    return null;
  }
}
