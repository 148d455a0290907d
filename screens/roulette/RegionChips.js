import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AreaOutline } from '../../components/areas/AreaOutline.js';
import { Chip } from '../../components/base/Chip.js';
import { Text } from '../../components/base/Text.js';
import { Touchable } from '../../components/base/Touchable.js';
import { Sheet } from '../../components/overlays/Sheet.js';
import { RADII, SPACING } from '../../constants/theme.js';
import { useLanguage } from '../../contexts/LanguageContext.js';
import { createThemedStyles } from '../../contexts/ThemeContext.js';
import { listRegionCodes } from '../../domain/areas/areaCatalog.js';
import { formatAreaName } from '../../domain/areas/areaLabels.js';

function RegionOption({ regionCode, isSelected, onPress }) {
  const styles = useStyles();
  const name = formatAreaName(regionCode, useLanguage());

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <AreaOutline areaCode={regionCode} size={28} color={isSelected ? 'onPrimary' : 'claimed'} />
      <Text variant="captionStrong" color={isSelected ? 'onPrimary' : 'text'}>
        {name}
      </Text>
    </Touchable>
  );
}

/** Chooses between the whole country, for which `regionCode` is null, and one region. */
export function RegionChips({ regionCode, disabled, onChange }) {
  const { t } = useTranslation('roulette');
  const styles = useStyles();
  const language = useLanguage();
  const [isChoosing, setIsChoosing] = useState(false);

  function selectRegion(code) {
    setIsChoosing(false);
    onChange(code);
  }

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
        <Sheet
          title={t('region.choose')}
          subtitle={t('region.hint')}
          onClose={() => setIsChoosing(false)}
        >
          <View role="radiogroup" style={styles.options}>
            {listRegionCodes().map((code) => (
              <RegionOption
                key={code}
                regionCode={code}
                isSelected={code === regionCode}
                onPress={() => selectRegion(code)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chips: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.sm },
  regionChip: { flexShrink: 1 },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  option: {
    minWidth: '30%',
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.field,
    backgroundColor: colors.background,
  },
  selectedOption: { backgroundColor: colors.primary },
}));
