import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../base/Button.js';

const PAGE_SIZE = 20;

/** Rows that no list recycles: `initialCount` at first, then a page per press. */
export function PagedRows({ items, initialCount = PAGE_SIZE, renderItem }) {
  const { t } = useTranslation();
  const [shownCount, setShownCount] = useState(initialCount);

  return (
    <View>
      {items.slice(0, shownCount).map(renderItem)}
      {items.length > shownCount && (
        <Button
          variant="text"
          isCompact
          label={t('actions.showMore', { count: Math.min(PAGE_SIZE, items.length - shownCount) })}
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
    </View>
  );
}
