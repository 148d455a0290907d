/** A null `category` or `grade` matches every place. */
export const NO_FILTERS = { category: null, grade: null };

export function matchesFilters({ category, grade }, filters) {
  return (
    (filters.category === null || category === filters.category) &&
    (filters.grade === null || grade === filters.grade)
  );
}
