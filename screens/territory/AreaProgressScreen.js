import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AreaSheet } from '../../components/areas/AreaSheet.js';
import { ClaimBar, ClaimCount } from '../../components/areas/ClaimProgress.js';
import { Card } from '../../components/base/Card.js';
import { Text } from '../../components/base/Text.js';
import { Header } from '../../components/layout/Header.js';
import { Screen } from '../../components/layout/Screen.js';
import { SPACING } from '../../constants/theme.js';
import { useLanguage } from '../../contexts/LanguageContext.js';
import { listDongCodes } from '../../domain/areas/areaCatalog.js';
import { formatAreaName, formatAreaParents } from '../../domain/areas/areaLabels.js';
import { computeProgress } from '../../domain/claims.js';
import { listAreaParts } from '../../domain/territory/areaSummary.js';
import { useClaims } from '../../hooks/useRecords.js';
import { useShowOnMap } from '../../hooks/useShowOnMap.js';
import { AreaList } from './AreaList.js';
import { AreaProgressMap } from './AreaProgressMap.js';

function ProgressCard({ areaCode, parts, claims }) {
  const { t } = useTranslation('territory');
  const progress = computeProgress(claims, listDongCodes(areaCode));
  const partCodes = useMemo(() => Object.values(parts).flat(), [parts]);

  return (
    <Card>
      <AreaProgressMap areaCode={areaCode} partCodes={partCodes} claims={claims} />
      <Text variant="caption" color="muted" style={styles.countLabel}>
        {t('progress.dongs')}
      </Text>
      <ClaimCount progress={progress} />
      <ClaimBar label={t('progress.dongs')} progress={progress} />
    </Card>
  );
}

/** The progress of a region by district, or of a district by dong. */
export function AreaProgressScreen({ route }) {
  const { areaCode } = route.params;
  const { t } = useTranslation('territory');
  const language = useLanguage();
  const showOnMap = useShowOnMap();
  const claims = useClaims();
  const [openAreaCode, setOpenAreaCode] = useState(null);
  const parts = useMemo(
    () => listAreaParts(claims, areaCode, language),
    [claims, areaCode, language],
  );
  const sections = useMemo(
    () => [
      { title: t('progress.districts'), rowType: 'progress', areaCodes: parts.districtCodes },
      { title: t('progress.unclaimed'), rowType: 'claim', areaCodes: parts.unclaimedDongCodes },
      { title: t('lists.claimed'), rowType: 'claim', areaCodes: parts.claimedDongCodes },
    ],
    [parts, t],
  );

  return (
    <Screen
      header={
        <Header
          exit="back"
          title={formatAreaName(areaCode, language)}
          subtitle={formatAreaParents(areaCode, language)}
          actions={[
            { icon: 'map-outline', label: t('showOnMap'), onPress: () => showOnMap({ areaCode }) },
          ]}
        />
      }
    >
      <AreaList
        sections={sections}
        onSelectArea={setOpenAreaCode}
        ListHeaderComponent={<ProgressCard areaCode={areaCode} parts={parts} claims={claims} />}
      />
      {openAreaCode && <AreaSheet areaCode={openAreaCode} onClose={() => setOpenAreaCode(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  countLabel: { marginTop: SPACING.sm },
});
