import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/base/Button.js';
import { RADII, SPACING } from '../../constants/theme.js';

export function SaveButtons({ mode, isSaving, onSave, onSaveAndAddAnother }) {
  const { t } = useTranslation('placeForm');
  return (
    <View style={styles.row}>
      {mode === 'add' && (
        <Button
          variant="secondary"
          isCompact
          label={t('saveAndAddAnother')}
          onPress={onSaveAndAddAnother}
          style={styles.secondary}
        />
      )}
      <Button
        label={t(`save.${mode}`)}
        isLoading={isSaving}
        onPress={onSave}
        style={styles.primary}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  secondary: { maxWidth: '52%', borderRadius: RADII.button },
  primary: { flex: 1 },
});
