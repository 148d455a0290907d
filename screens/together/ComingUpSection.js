import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/base/Button.js';
import { Card } from '../../components/base/Card.js';
import { IconTile } from '../../components/base/IconTile.js';
import { ListRow } from '../../components/layout/ListRow.js';
import { SectionHeader } from '../../components/layout/SectionHeader.js';
import { Skeleton } from '../../components/layout/Skeleton.js';
import { SPACING } from '../../constants/theme.js';
import { createThemedStyles } from '../../contexts/ThemeContext.js';
import { useIsDownloading } from '../../hooks/useSyncState.js';
import { OccasionRow } from './OccasionRow.js';

const MAX_ROW_COUNT = 3;

/** The nearest of the upcoming `occasions`, and the way to all the others. */
export function ComingUpSection({ occasions }) {
  const { t } = useTranslation('together');
  const styles = useStyles();
  const navigation = useNavigation();
  const isDownloading = useIsDownloading();
  const hasAnniversary = occasions.some(({ kind }) => kind === 'custom');
  const openForm = () => navigation.navigate('AnniversaryForm');

  return (
    <>
      <SectionHeader
        title={t('comingUp')}
        action={{
          label: t('common:actions.add'),
          accessibilityLabel: t('addAnniversary'),
          onPress: openForm,
        }}
      />
      {isDownloading && !hasAnniversary ? (
        <Skeleton rowCount={2} />
      ) : (
        <Card hasRows style={styles.card}>
          {occasions.slice(0, MAX_ROW_COUNT).map((occasion) => (
            <OccasionRow key={occasion.id} occasion={occasion} />
          ))}
          {!hasAnniversary && (
            <ListRow
              leading={<IconTile icon="add" color="accent" />}
              title={t('prompt.title')}
              subtitle={t('prompt.subtitle')}
              hasChevron
              onPress={openForm}
            />
          )}
          <View style={styles.footer}>
            <Button
              variant="text"
              isCompact
              label={t('allAnniversaries')}
              onPress={() => navigation.navigate('Anniversaries')}
            />
          </View>
        </Card>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { paddingBottom: 0 },
  footer: { marginTop: SPACING.sm, borderTopWidth: 1, borderTopColor: colors.border },
}));
