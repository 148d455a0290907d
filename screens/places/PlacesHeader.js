import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../components/base/SegmentedControl.js';
import { SearchField } from '../../components/forms/SearchField.js';
import { Header } from '../../components/layout/Header.js';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton.js';
import { useIsDownloading } from '../../hooks/useSyncState.js';

const SEGMENTS = ['visited', 'wishlist', 'ourMichelin', 'realMichelin'];

/** The header of every segment. `onChangeQuery` adds a button that opens a search field. */
export function PlacesHeader({
  segment,
  onSegmentChange,
  subtitle,
  actions = [],
  onChangeQuery,
  searchLabel,
}) {
  const { t } = useTranslation('places');
  const isDownloading = useIsDownloading();
  const [isSearchOpen, setIsSearchOpen] = useState(false);

  function closeSearch() {
    setIsSearchOpen(false);
    onChangeQuery('');
  }

  useAndroidBackButton(closeSearch, useIsFocused() && isSearchOpen);

  const searchAction = isSearchOpen
    ? { icon: 'close', label: t('search.close'), onPress: closeSearch }
    : { icon: 'search', label: t('common:actions.search'), onPress: () => setIsSearchOpen(true) };

  return (
    <Header
      title={t('common:tabs.Places')}
      subtitle={isDownloading ? t('sync:summary.downloading.title') : subtitle}
      actions={onChangeQuery ? [...actions, searchAction] : actions}
    >
      {isSearchOpen && <SearchField autoFocus label={searchLabel} onChangeQuery={onChangeQuery} />}
      <SegmentedControl
        variant="header"
        label={t('segments.label')}
        options={SEGMENTS.map((value) => ({ value, label: t(`segments.${value}`) }))}
        value={segment}
        onChange={onSegmentChange}
      />
    </Header>
  );
}
