import { useEffect, useRef } from 'react';

/** Returns a ref for a ListContent, which scrolls to its top when the value of `criteria` changes. */
export function useScrollReset(criteria) {
  const listRef = useRef(null);
  const serializedCriteria = JSON.stringify(criteria);

  useEffect(() => {
    listRef.current.scrollToTop({ animated: false });
  }, [serializedCriteria]);

  return listRef;
}
