import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/base/Card.js';
import { Notice } from '../../components/base/Notice.js';
import { DateField } from '../../components/forms/DateField.js';
import { SwitchRow } from '../../components/forms/SwitchRow.js';
import { SPACING } from '../../constants/theme.js';
import { useToday } from '../../contexts/TodayContext.js';
import { getNextOccurrence } from '../../domain/milestones.js';
import { useFormatDate } from '../../hooks/useFormatDate.js';
import { ReminderField } from './ReminderField.js';
import { TitleField } from './TitleField.js';

export function AnniversaryFields({ control, isNew }) {
  const { t } = useTranslation('together');
  const today = useToday();
  const formatDate = useFormatDate();
  const [date, repeatsYearly] = useWatch({ control, name: ['date', 'repeatsYearly'] });
  const nextDate = date && getNextOccurrence({ date, repeatsYearly }, today);
  const repeatSubtitle = date
    ? t(repeatsYearly ? 'form.nextDate' : 'form.onceDate', {
        date: formatDate(nextDate ?? date, 'fullWeekday'),
      })
    : t('form.repeatsHint');

  return (
    <>
      <Card style={isNew && styles.titleWithSuggestions}>
        <TitleField control={control} hasSuggestions={isNew} />
      </Card>
      <Card hasRows>
        <Controller
          control={control}
          name="date"
          render={({ field, fieldState }) => (
            <DateField
              label={t('form.date')}
              value={field.value}
              error={fieldState.error}
              onChange={field.onChange}
            />
          )}
        />
        <Controller
          control={control}
          name="repeatsYearly"
          render={({ field }) => (
            <SwitchRow
              title={t('form.repeatsYearly')}
              subtitle={repeatSubtitle}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Card>
      {date && !nextDate ? (
        <Notice message={t('form.past')} />
      ) : (
        <Controller
          control={control}
          name="remindDaysBefore"
          render={({ field }) => (
            <ReminderField value={field.value} nextDate={nextDate} onChange={field.onChange} />
          )}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  titleWithSuggestions: { gap: SPACING.xs, paddingBottom: SPACING.sm },
});
