import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/base/Card.js';
import { Chip } from '../../components/base/Chip.js';
import { Text } from '../../components/base/Text.js';
import { DateField } from '../../components/forms/DateField.js';
import { SPACING } from '../../constants/theme.js';
import { useToday } from '../../contexts/TodayContext.js';
import { getCalendarPeriod, isSamePeriod, PERIOD_UNITS } from '../../domain/missions/periods.js';

export function MissionPeriodFields({ control, trigger }) {
  const { t } = useTranslation('missions');
  const today = useToday();
  const start = useController({ control, name: 'periodStart' });
  const end = useController({ control, name: 'periodEnd' });
  const period = { periodStart: start.field.value, periodEnd: end.field.value };

  function changePeriod(changes) {
    const { periodStart, periodEnd } = { ...period, ...changes };
    start.field.onChange(periodStart);
    end.field.onChange(periodEnd);
    // By the time of submission, this card and its error may be scrolled out of view.
    trigger('periodEnd');
  }

  return (
    <Card style={styles.card}>
      <Text variant="captionStrong" color="muted">
        {t('form.period')}
      </Text>
      <View role="radiogroup" aria-label={t('form.period')} style={styles.units}>
        {PERIOD_UNITS.map((unit) => (
          <Chip
            key={unit}
            role="radio"
            label={t(`units.${unit}`)}
            isSelected={isSamePeriod(period, getCalendarPeriod(unit, today))}
            onPress={() => changePeriod(getCalendarPeriod(unit, today))}
            style={styles.unit}
          />
        ))}
      </View>
      <DateField
        label={t('form.periodStart')}
        value={period.periodStart}
        error={start.fieldState.error}
        onChange={(periodStart) => changePeriod({ periodStart })}
      />
      <DateField
        label={t('form.periodEnd')}
        value={period.periodEnd}
        error={end.fieldState.error}
        onChange={(periodEnd) => changePeriod({ periodEnd })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  units: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  unit: { flexGrow: 1, flexBasis: '40%' },
});
