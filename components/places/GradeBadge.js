import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GRADE_COLORS } from '../../constants/theme.js';
import { Text } from '../base/Text.js';

/** Renders nothing when `grade` is null. */
export function GradeBadge({ grade }) {
  const { t } = useTranslation();
  if (!grade) {
    return null;
  }
  const { fill, text } = GRADE_COLORS[grade];
  return (
    <View
      accessible
      role="img"
      aria-label={t('grade', { grade })}
      style={[styles.badge, { backgroundColor: fill }]}
    >
      <Text variant="bodyStrong" style={{ color: text }}>
        {grade}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 9,
  },
});
