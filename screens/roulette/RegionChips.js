import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/base/Chip.js';
import { SPACING } from '../../constants/theme.js';
import { useLanguage } from '../../contexts/LanguageContext.js';
import { formatAreaName } from '../../domain/areas/areaLabels.js';
import { RegionSheet } from './RegionSheet.js';

/** Chooses between the whole country, for which `regionCode` is null, and one region. */
export function RegionChips({ regionCode, disabled, onChange }) {
  const { t } = useTranslation('roulette');
  const language = useLanguage();
  const [isChoosing, setIsChoosing] = useState(false);

  return (
    <View role="radiogroup" aria-label={t('region.label')} style={styles.chips}>
      <Chip
        role="radio"
        label={t('region.all')}
        isSelected={regionCode === null}
        disabled={disabled}
        onPress={() => onChange(null)}
      />
      <Chip
        role="radio"
        icon="map-outline"
        label={regionCode ? formatAreaName(regionCode, language) : t('region.choose')}
        isSelected={regionCode !== null}
        disabled={disabled}
        onPress={() => setIsChoosing(true)}
        style={styles.regionChip}
      />
      {isChoosing && (
        <RegionSheet
          selectedCode={regionCode}
          onSelect={onChange}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.sm },
  regionChip: { flexShrink: 1 },
});
