import { memo } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/base/Card.js';
import { DateField } from '../../components/forms/DateField.js';
import { FieldRow } from '../../components/forms/FieldRow.js';
import { TextField } from '../../components/forms/TextField.js';
import { SPACING } from '../../constants/theme.js';
import { useToday } from '../../contexts/TodayContext.js';
import { GradePicker, StarPicker } from './RatingPickers.js';

function VisitDateField() {
  const { t } = useTranslation('placeForm');
  const { field, fieldState } = useController({ name: 'visitedAt' });
  return (
    <DateField
      label={t('fields.visitedAt')}
      value={field.value}
      error={fieldState.error}
      maximumDate={useToday()}
      onChange={field.onChange}
    />
  );
}

// Memoized, because every keystroke of the name renders the form.
export const VisitCard = memo(function VisitCard({ control, textKey }) {
  const { t } = useTranslation('placeForm');
  const status = useWatch({ name: 'status' });
  const isWish = status === 'wish';

  return (
    <Card style={styles.card}>
      {isWish ? (
        <FieldRow label={t('wish.notVisited')} hint={t('wish.rateLater')} />
      ) : (
        <VisitDateField />
      )}
      <GradePicker disabled={isWish} />
      <StarPicker disabled={isWish} />
      <TextField
        key={textKey}
        control={control}
        name="note"
        label={t('fields.note')}
        placeholder={t(`fields.notePlaceholder.${status}`)}
        multiline
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingTop: SPACING.md },
});
