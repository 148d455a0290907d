import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/base/Button.js';
import { Card } from '../../components/base/Card.js';
import { Text } from '../../components/base/Text.js';
import { TextField } from '../../components/forms/TextField.js';
import { ListRow } from '../../components/layout/ListRow.js';
import { OptionSheet } from '../../components/overlays/OptionSheet.js';
import { MAX_MISSION_TARGET } from '../../constants/limits.js';
import { MISSION_TYPES } from '../../constants/records.js';
import { SPACING } from '../../constants/theme.js';
import { parseTarget } from '../../domain/missions/missionForm.js';
import { findMissionTemplate } from '../../domain/missions/templates.js';
import { useMissionLabels } from '../../hooks/useMissionLabels.js';
import { MissionIcon } from './MissionIcon.js';

function TypeField({ control }) {
  const { t } = useTranslation('missions');
  const { field } = useController({ control, name: 'type' });
  const [isOpen, setIsOpen] = useState(false);

  const buildOption = (type) => ({
    value: type,
    label: t(`types.${type}.label`),
    description: t(`types.${type}.rule`),
    leading: <MissionIcon mission={{ type }} />,
  });
  const { label, description, leading } = buildOption(field.value);

  return (
    <View>
      <Text variant="captionStrong" color="muted">
        {t('form.type')}
      </Text>
      <ListRow
        aria-label={`${t('form.type')}: ${label}. ${description}`}
        leading={leading}
        title={label}
        subtitle={description}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('form.type')}
          options={MISSION_TYPES.map(buildOption)}
          selectedValue={field.value}
          onSelect={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}

/** A built-in title follows the target and the period, until the user chooses to write their own. */
function TemplateTitle({ template, control, setValue }) {
  const { t } = useTranslation('missions');
  const { formatGoal, formatTitle } = useMissionLabels();
  const values = useWatch({ control });
  const draft = { ...values, target: parseTarget(values.target) ?? template.target };

  function detachTemplate() {
    setValue('title', formatGoal(draft));
    setValue('templateId', null, { shouldDirty: true });
  }

  return (
    <View style={styles.template}>
      <ListRow
        leading={<MissionIcon mission={draft} />}
        title={formatTitle(draft)}
        subtitle={t(`types.${draft.type}.rule`)}
      />
      <Button variant="secondary" isCompact label={t('form.customize')} onPress={detachTemplate} />
    </View>
  );
}

export function MissionGoalFields({ control, setValue }) {
  const { t } = useTranslation('missions');
  const template = findMissionTemplate(useWatch({ control, name: 'templateId' }));

  return (
    <Card style={styles.card}>
      {template ? (
        <TemplateTitle template={template} control={control} setValue={setValue} />
      ) : (
        <>
          <TextField
            control={control}
            name="title"
            label={t('form.title')}
            placeholder={t('form.titlePlaceholder')}
            enterKeyHint="done"
          />
          <TypeField control={control} />
        </>
      )}
      <TextField
        control={control}
        name="target"
        label={t('form.target')}
        placeholder={t('form.targetHint', { limit: MAX_MISSION_TARGET })}
        inputMode="numeric"
        enterKeyHint="done"
        selectTextOnFocus
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  template: { gap: SPACING.sm },
});
