import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconTile } from '../../components/base/IconTile.js';
import { ListRow } from '../../components/layout/ListRow.js';
import { useMissionLabels } from '../../hooks/useMissionLabels.js';

/** What counts toward `mission`, and when. */
export function MissionRules({ mission }) {
  const { t } = useTranslation('missions');
  const { formatPeriod } = useMissionLabels();

  return (
    <View>
      <ListRow
        leading={<IconTile icon="checkmark-done" size={40} />}
        title={t(`types.${mission.type}.label`)}
        subtitle={t(`types.${mission.type}.rule`)}
      />
      <ListRow
        leading={<IconTile icon="calendar" size={40} />}
        title={t('form.period')}
        subtitle={formatPeriod(mission)}
      />
    </View>
  );
}
