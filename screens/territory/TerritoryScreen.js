import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AreaSheet } from '../../components/areas/AreaSheet.js';
import { TerritoryShareSheet } from '../../components/areas/TerritoryShareSheet.js';
import { Card } from '../../components/base/Card.js';
import { Chip } from '../../components/base/Chip.js';
import { Text } from '../../components/base/Text.js';
import { MonthlyBarChart } from '../../components/charts/MonthlyBarChart.js';
import { EmptyState } from '../../components/layout/EmptyState.js';
import { Header } from '../../components/layout/Header.js';
import { Screen } from '../../components/layout/Screen.js';
import { Skeleton } from '../../components/layout/Skeleton.js';
import { SEOUL_REGION_CODE } from '../../constants/areas.js';
import { SPACING } from '../../constants/theme.js';
import { useToday } from '../../contexts/TodayContext.js';
import { listDistrictCodes, listRegionCodes } from '../../domain/areas/areaCatalog.js';
import { LAYERS, sortByProgress } from '../../domain/claims.js';
import {
  countNewDongsByMonth,
  listClaimsNewestFirst,
} from '../../domain/territory/claimHistory.js';
import { useClaims } from '../../hooks/useRecords.js';
import { useIsDownloading } from '../../hooks/useSyncState.js';
import { getCalendarMonth } from '../../utils/calendarDate.js';
import { AreaList } from './AreaList.js';
import { LayerCard } from './LayerCard.js';

const SECTION_BUILDERS = {
  claimed: (claims) => ({
    rowType: 'claim',
    areaCodes: listClaimsNewestFirst(claims).map(({ areaCode }) => areaCode),
  }),
  districts: (claims) => ({
    rowType: 'progress',
    areaCodes: sortByProgress(claims, listDistrictCodes(SEOUL_REGION_CODE)),
  }),
  regions: (claims) => ({
    rowType: 'progress',
    areaCodes: sortByProgress(claims, listRegionCodes()),
  }),
};

function ClaimsChart({ claims }) {
  const { t } = useTranslation('territory');
  const today = useToday();
  const points = useMemo(() => countNewDongsByMonth(claims, today), [claims, today]);

  return (
    <Card style={styles.chart}>
      <Text role="heading" variant="section">
        {t('chartTitle')}
      </Text>
      <MonthlyBarChart points={points} highlightedMonth={getCalendarMonth(today)} />
    </Card>
  );
}

function TerritoryOverview({ claims, listName, onListNameChange }) {
  const { t } = useTranslation('territory');
  return (
    <View style={styles.overview}>
      <View style={styles.layerCards}>
        {LAYERS.map((layer) => (
          <LayerCard key={layer} layer={layer} claims={claims} />
        ))}
      </View>
      {claims.size > 0 && <ClaimsChart claims={claims} />}
      <View role="radiogroup" aria-label={t('lists.label')} style={styles.chips}>
        {Object.keys(SECTION_BUILDERS).map((name) => (
          <Chip
            key={name}
            role="radio"
            label={t(`lists.${name}`)}
            isSelected={name === listName}
            onPress={() => onListNameChange(name)}
          />
        ))}
      </View>
    </View>
  );
}

function NoClaims({ onAddVisit }) {
  const { t } = useTranslation('territory');
  if (useIsDownloading()) {
    return <Skeleton />;
  }
  return (
    <EmptyState
      icon="flag"
      title={t('empty.title')}
      message={t('empty.message')}
      action={{ icon: 'add', label: t('empty.action'), onPress: onAddVisit }}
    />
  );
}

export function TerritoryScreen({ navigation }) {
  const { t } = useTranslation('territory');
  const claims = useClaims();
  const [listName, setListName] = useState('claimed');
  const [openAreaCode, setOpenAreaCode] = useState(null);
  const [isSharing, setIsSharing] = useState(false);
  const sections = useMemo(() => [SECTION_BUILDERS[listName](claims)], [listName, claims]);
  const shareAction = {
    icon: 'share-outline',
    label: t('share.title'),
    onPress: () => setIsSharing(true),
  };

  return (
    <Screen
      header={
        <Header exit="back" title={t('title')} actions={claims.size > 0 ? [shareAction] : []} />
      }
    >
      <AreaList
        sections={sections}
        onSelectArea={setOpenAreaCode}
        ListHeaderComponent={
          <TerritoryOverview claims={claims} listName={listName} onListNameChange={setListName} />
        }
        ListEmptyComponent={<NoClaims onAddVisit={() => navigation.navigate('PlaceForm')} />}
      />
      {openAreaCode && <AreaSheet areaCode={openAreaCode} onClose={() => setOpenAreaCode(null)} />}
      {isSharing && (
        <TerritoryShareSheet headline={t('title')} onClose={() => setIsSharing(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  overview: { gap: SPACING.md, paddingBottom: SPACING.sm },
  layerCards: { flexDirection: 'row', gap: 10 },
  chart: { gap: SPACING.sm, paddingBottom: SPACING.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
