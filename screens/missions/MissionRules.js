import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconRow } from '../../components/layout/IconRow.js';
import { useMissionLabels } from '../../hooks/useMissionLabels.js';

/** What counts toward `mission`, and when. */
export function MissionRules({ mission }) {
  const { t } = useTranslation('missions');
  const { formatPeriod } = useMissionLabels();

  return (
    <View>
      <IconRow
        icon="checkmark-done"
        title={t(`types.${mission.type}.label`)}
        subtitle={t(`types.${mission.type}.rule`)}
      />
      <IconRow icon="calendar" title={t('form.period')} subtitle={formatPeriod(mission)} />
    </View>
  );
}
