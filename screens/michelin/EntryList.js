import { useCallback, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { ListContent } from '../../components/layout/ListContent.js';
import { EntryCard } from './EntryCard.js';

const getEntryId = (entry) => entry.id;

/** `origin`, when not null, adds each entry's distance. A new `scrollResetKey` scrolls to the top. */
export function EntryList({ entries, entryVenues, origin, scrollResetKey, ...listProps }) {
  const listRef = useRef(null);
  const renderEntry = useCallback(
    ({ item: entry }) => (
      <EntryCard entry={entry} venue={entryVenues.get(entry.id)} origin={origin} />
    ),
    [entryVenues, origin],
  );

  useEffect(() => {
    listRef.current.scrollToTop();
  }, [scrollResetKey]);

  return (
    <ListContent
      ref={listRef}
      data={entries}
      keyExtractor={getEntryId}
      renderItem={renderEntry}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
});
