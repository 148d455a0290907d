import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip, ChipRow } from '../../components/base/Chip.js';
import { TextField } from '../../components/forms/TextField.js';
import { SPACING } from '../../constants/theme.js';
import { useCouple, useMember } from '../../hooks/useCouple.js';
import { useRecords } from '../../hooks/useRecords.js';

/** Returns common anniversary titles that the couple has not used yet. */
function useSuggestedTitles() {
  const { t } = useTranslation('together');
  const { profile, partnerId } = useCouple();
  const partner = useMember(partnerId);
  const usedTitles = useRecords('anniversaries').map(({ title }) => title);
  const members = partnerId ? [partner, profile] : [profile];

  const titles = new Set([
    ...members.map(({ nickname }) => t('suggestions.birthday', { nickname })),
    t('suggestions.firstMeeting'),
    t('suggestions.firstTrip'),
  ]);
  return [...titles].filter((title) => !usedTitles.includes(title));
}

/** The title of the anniversary form, followed by one-tap titles when `hasSuggestions` is set. */
export function TitleField({ control, hasSuggestions }) {
  const { t } = useTranslation('together');
  const { field } = useController({ control, name: 'title' });
  const suggestedTitles = useSuggestedTitles();
  const [inputKey, setInputKey] = useState(0);

  function applySuggestion(title) {
    field.onChange(title);
    setInputKey(inputKey + 1);
  }

  return (
    <>
      <TextField
        key={inputKey}
        control={control}
        name="title"
        label={t('form.title')}
        placeholder={t('form.titlePlaceholder')}
        enterKeyHint="done"
      />
      {hasSuggestions && (
        <ChipRow style={styles.suggestions}>
          {suggestedTitles.map((title) => (
            <Chip key={title} label={title} onPress={() => applySuggestion(title)} />
          ))}
        </ChipRow>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The row scrolls to the edges of the card.
  suggestions: { marginHorizontal: -SPACING.lg },
});
