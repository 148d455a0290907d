import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AreaTile } from '../../components/areas/AreaOutline.js';
import { ProgressBar } from '../../components/base/ProgressBar.js';
import { ListRow } from '../../components/layout/ListRow.js';
import { SPACING } from '../../constants/theme.js';
import { useLanguage } from '../../contexts/LanguageContext.js';
import { getArea, listDongCodes } from '../../domain/areas/areaCatalog.js';
import { formatAreaName } from '../../domain/areas/areaLabels.js';
import { computeProgress } from '../../domain/claims.js';
import { useFormatDate } from '../../hooks/useFormatDate.js';
import { useClaims } from '../../hooks/useRecords.js';

/** A dong or region with its first visit, if it has one. A press calls `onSelect(areaCode)`. */
export const ClaimRow = memo(function ClaimRow({ areaCode, onSelect }) {
  const { t } = useTranslation('territory');
  const language = useLanguage();
  const formatDate = useFormatDate();
  const claim = useClaims().get(areaCode);
  const { level, isSeoul, districtCode, regionCode } = getArea(areaCode);
  const scope =
    level === 'region'
      ? t('region')
      : formatAreaName(isSeoul ? districtCode : regionCode, language);

  return (
    <ListRow
      leading={<AreaTile areaCode={areaCode} color={claim ? 'claimed' : 'borderStrong'} />}
      title={formatAreaName(areaCode, language)}
      subtitle={
        claim && t('firstVisitIn', { scope, date: formatDate(claim.firstVisitedAt, 'full') })
      }
      hasChevron
      onPress={() => onSelect(areaCode)}
    />
  );
});

/** A district or region with the share of its dongs that is claimed. It opens AreaProgress. */
export const ProgressRow = memo(function ProgressRow({ areaCode }) {
  const { t } = useTranslation('territory');
  const navigation = useNavigation();
  const name = formatAreaName(areaCode, useLanguage());
  const progress = computeProgress(useClaims(), listDongCodes(areaCode));
  const summary = t('dongProgress', progress);

  return (
    <ListRow
      aria-label={`${name}, ${summary}`}
      leading={
        <AreaTile
          areaCode={areaCode}
          color={progress.claimedCount > 0 ? 'claimed' : 'borderStrong'}
        />
      }
      title={name}
      subtitle={summary}
      hasChevron
      onPress={() => navigation.push('AreaProgress', { areaCode })}
    >
      <ProgressBar label={name} ratio={progress.ratio} style={styles.bar} />
    </ListRow>
  );
});

const styles = StyleSheet.create({
  bar: { marginVertical: SPACING.xs },
});
