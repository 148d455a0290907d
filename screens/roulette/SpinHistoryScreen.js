import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../components/layout/EmptyState.js';
import { Header } from '../../components/layout/Header.js';
import { ListContent } from '../../components/layout/ListContent.js';
import { Screen } from '../../components/layout/Screen.js';
import { Skeleton } from '../../components/layout/Skeleton.js';
import { SPACING } from '../../constants/theme.js';
import { useIsDownloading } from '../../hooks/useSyncState.js';
import { SpinRow } from './SpinRow.js';
import { useSpinHistory } from './useSpinHistory.js';
import { useSpinSheets } from './useSpinSheets.js';

function NoSpins({ onReturn }) {
  const { t } = useTranslation('roulette');

  if (useIsDownloading()) {
    return <Skeleton />;
  }
  return (
    <EmptyState
      icon="dice"
      title={t('history.emptyTitle')}
      message={t('history.emptyMessage')}
      action={{ label: t('history.emptyAction'), onPress: onReturn }}
    />
  );
}

export function SpinHistoryScreen({ navigation }) {
  const { t } = useTranslation('roulette');
  const spins = useSpinHistory();
  const { openSpin, saveSpin, sheets } = useSpinSheets();
  const subtitle = spins.length > 0 && t('history.count', { count: spins.length });

  return (
    <Screen header={<Header exit="back" title={t('history.title')} subtitle={subtitle} />}>
      <ListContent
        data={spins}
        keyExtractor={(spin) => spin.id}
        renderItem={({ item }) => (
          <SpinRow spin={item} onOpen={openSpin} onSave={saveSpin} style={styles.row} />
        )}
        ListEmptyComponent={<NoSpins onReturn={navigation.goBack} />}
      />
      {sheets}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: SPACING.sm },
});
