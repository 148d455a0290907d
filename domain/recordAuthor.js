const AUTHOR_FIELDS = { places: 'createdBy', spins: 'spunBy' };

/** Returns `record` with `userId` as its author. The rules let users create only their own. */
export function assignAuthor(collection, record, userId) {
  const authorField = AUTHOR_FIELDS[collection];
  return authorField ? { ...record, [authorField]: userId } : record;
}
