import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/base/Button.js';
import { Card } from '../../components/base/Card.js';
import { Notice } from '../../components/base/Notice.js';
import { SegmentedControl } from '../../components/base/SegmentedControl.js';
import { FieldRow } from '../../components/forms/FieldRow.js';
import { Stepper } from '../../components/forms/Stepper.js';
import { SwitchRow } from '../../components/forms/SwitchRow.js';
import { MAX_REMIND_DAYS_BEFORE } from '../../constants/limits.js';
import { SPACING } from '../../constants/theme.js';
import { usePreference } from '../../contexts/PreferencesContext.js';
import { useToday } from '../../contexts/TodayContext.js';
import { DEFAULT_REMIND_DAYS_BEFORE } from '../../domain/anniversaryForm.js';
import { useFormatDate } from '../../hooks/useFormatDate.js';
import { addCalendarDays } from '../../utils/calendarDate.js';
import { useNotificationPermission } from './useNotificationPermission.js';

const PRESET_DAYS_BEFORE = { sameDay: 0, day: 1, week: 7, month: MAX_REMIND_DAYS_BEFORE };

/** Says why a reminder would not arrive as a notification, and offers the remedy. */
function DeliveryNotice() {
  const { t } = useTranslation('together');
  const { status, openSettings } = useNotificationPermission();
  const [isEnabled, setIsEnabled] = usePreference('remindsAnniversaries');

  if (!isEnabled) {
    return (
      <Notice icon="notifications-off" message={t('reminder.disabled')}>
        <Button isCompact label={t('reminder.enable')} onPress={() => setIsEnabled(true)} />
      </Notice>
    );
  }
  if (status === 'denied') {
    return (
      <Notice icon="notifications-off" message={t('reminder.denied')}>
        <Button isCompact label={t('common:actions.openSettings')} onPress={openSettings} />
      </Notice>
    );
  }
  return null;
}

/** Edits `remindDaysBefore`. `nextDate` is the anniversary's next occurrence, or null. */
export function ReminderField({ value, nextDate, onChange }) {
  const { t } = useTranslation('together');
  const today = useToday();
  const formatDate = useFormatDate();
  const hasReminder = value !== null;

  function describeReminder() {
    if (!hasReminder || !nextDate) {
      return t('reminder.hint');
    }
    const reminderDate = addCalendarDays(nextDate, -value);
    return reminderDate > today
      ? t('reminder.scheduled', { date: formatDate(reminderDate) })
      : t('reminder.alreadyDue');
  }

  return (
    <Card hasRows>
      <SwitchRow
        title={t('reminder.title')}
        subtitle={describeReminder()}
        value={hasReminder}
        onChange={(isOn) => onChange(isOn ? DEFAULT_REMIND_DAYS_BEFORE : null)}
      />
      {hasReminder && (
        <View style={styles.options}>
          <FieldRow label={t('reminder.daysBefore')}>
            <Stepper
              label={t('reminder.daysBefore')}
              value={value}
              minimum={0}
              maximum={MAX_REMIND_DAYS_BEFORE}
              onChange={onChange}
            />
          </FieldRow>
          <SegmentedControl
            label={t('reminder.daysBefore')}
            options={Object.entries(PRESET_DAYS_BEFORE).map(([name, daysBefore]) => ({
              value: daysBefore,
              label: t(`reminder.presets.${name}`),
            }))}
            value={value}
            onChange={onChange}
          />
          <DeliveryNotice />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACING.md, paddingBottom: SPACING.sm },
});
