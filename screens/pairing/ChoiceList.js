import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/base/Icon.js';
import { ListRow } from '../../components/layout/ListRow.js';
import { RADII, SPACING } from '../../constants/theme.js';
import { createThemedStyles } from '../../contexts/ThemeContext.js';

/** A radio group. Each of `choices` has a title and a description under `textKey` in pairing.json. */
export function ChoiceList({ textKey, choices, selectedChoice, onSelect }) {
  const { t } = useTranslation('pairing');
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t(`${textKey}.question`)} style={styles.list}>
      {choices.map((choice) => {
        const isSelected = choice === selectedChoice;
        return (
          <ListRow
            key={choice}
            role="radio"
            aria-checked={isSelected}
            isRepeatable
            leading={
              <Icon
                name={isSelected ? 'radio-button-on' : 'radio-button-off'}
                size={24}
                color={isSelected ? 'link' : 'muted'}
              />
            }
            title={t(`${textKey}.${choice}.title`)}
            subtitle={t(`${textKey}.${choice}.description`)}
            onPress={() => onSelect(choice)}
            style={[styles.option, isSelected && styles.selected]}
          />
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { gap: SPACING.sm },
  option: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.md,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: RADII.button,
  },
  selected: { borderColor: colors.link, backgroundColor: colors.background },
}));
