import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AreaOutline } from '../../components/areas/AreaOutline.js';
import { Icon } from '../../components/base/Icon.js';
import { Text } from '../../components/base/Text.js';
import { Touchable } from '../../components/base/Touchable.js';
import { Sheet } from '../../components/overlays/Sheet.js';
import { RADII, SPACING } from '../../constants/theme.js';
import { useLanguage } from '../../contexts/LanguageContext.js';
import { createThemedStyles } from '../../contexts/ThemeContext.js';
import { listRegionCodes } from '../../domain/areas/areaCatalog.js';
import { formatAreaName } from '../../domain/areas/areaLabels.js';

const OUTLINE_SIZE = 32;
// With its suffix, "Chungcheongbuk-do" is wider than a tile.
const PROVINCE_SUFFIX_PATTERN = /-do$/;

function RegionOption({ regionCode, isSelected, onPress }) {
  const { t } = useTranslation('roulette');
  const styles = useStyles();
  const language = useLanguage();
  const outlineColor = isSelected ? 'onPrimary' : 'claimed';

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      {regionCode ? (
        <AreaOutline areaCode={regionCode} size={OUTLINE_SIZE} color={outlineColor} />
      ) : (
        <Icon name="map" size={OUTLINE_SIZE} color={outlineColor} style={styles.icon} />
      )}
      <Text variant="small" color={isSelected ? 'onPrimary' : 'text'} isCentered>
        {regionCode
          ? formatAreaName(regionCode, language).replace(PROVINCE_SUFFIX_PATTERN, '')
          : t('region.all')}
      </Text>
    </Touchable>
  );
}

/** A grid of the regions, after the whole country, whose code is null. */
export function RegionSheet({ selectedCode, onSelect, onClose }) {
  const { t } = useTranslation('roulette');
  const styles = useStyles();

  function selectRegion(regionCode) {
    onClose();
    onSelect(regionCode);
  }

  return (
    <Sheet title={t('region.choose')} subtitle={t('region.hint')} onClose={onClose}>
      <View role="radiogroup" style={styles.options}>
        {[null, ...listRegionCodes()].map((regionCode) => (
          <RegionOption
            key={String(regionCode)}
            regionCode={regionCode}
            isSelected={regionCode === selectedCode}
            onPress={() => selectRegion(regionCode)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  option: {
    flexBasis: 108,
    flexGrow: 1,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 2,
    paddingVertical: 10,
    borderRadius: RADII.field,
    backgroundColor: colors.background,
  },
  icon: { lineHeight: OUTLINE_SIZE },
  selectedOption: { backgroundColor: colors.primary },
}));
