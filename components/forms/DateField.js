import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../contexts/AdaptersContext.js';
import { useLanguage } from '../../contexts/LanguageContext.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { useToday } from '../../contexts/TodayContext.js';
import { useFormatDate } from '../../hooks/useFormatDate.js';
import { Button } from '../base/Button.js';
import { Chip } from '../base/Chip.js';
import { Sheet } from '../overlays/Sheet.js';
import { FieldRow } from './FieldRow.js';

/** An inline calendar also reports a change of month or year, so the choice needs confirming. */
function CalendarSheet({ title, value, onChange, onDismiss, ...limits }) {
  const { t } = useTranslation();
  const { DatePicker } = useAdapters();
  const { colors, isDark } = useTheme();
  const language = useLanguage();
  const [draftDate, setDraftDate] = useState(value);

  return (
    <Sheet
      title={title}
      onClose={onDismiss}
      footer={<Button label={t('actions.done')} onPress={() => onChange(draftDate)} />}
    >
      <DatePicker
        label={title}
        value={draftDate}
        onChange={setDraftDate}
        language={language}
        isDark={isDark}
        accentColor={colors.link}
        {...limits}
      />
    </Sheet>
  );
}

/** Picks a calendar date. `value` and `maximumDate` are `YYYY-MM-DD` strings. */
export function DateField({ label, hint, error, value, onChange, maximumDate }) {
  const { t } = useTranslation();
  const { DatePicker } = useAdapters();
  const today = useToday();
  const formatDate = useFormatDate();
  const [isOpen, setIsOpen] = useState(false);
  const Picker = DatePicker.isDialog ? DatePicker : CalendarSheet;

  function formatValue() {
    if (!value) {
      return t('dates.choose');
    }
    return value === today
      ? t('dates.today', { date: formatDate(value) })
      : formatDate(value, 'full');
  }

  function handleChange(date) {
    setIsOpen(false);
    onChange(date);
  }

  return (
    <FieldRow label={label} hint={hint} error={error}>
      <Chip
        icon="calendar-outline"
        label={formatValue()}
        aria-label={`${label}: ${formatValue()}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Picker
          title={label}
          value={value ?? today}
          maximumDate={maximumDate}
          onChange={handleChange}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </FieldRow>
  );
}
