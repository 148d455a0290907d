import { useTranslation } from 'react-i18next';
import { Card } from '../../components/base/Card.js';
import { IconTile } from '../../components/base/IconTile.js';
import { SwitchRow } from '../../components/forms/SwitchRow.js';
import { IconRow } from '../../components/layout/IconRow.js';
import { SectionHeader } from '../../components/layout/SectionHeader.js';
import { usePreference } from '../../contexts/PreferencesContext.js';
import { useNotificationPermission } from './useNotificationPermission.js';

function ReminderSwitch({ preferenceName, icon, onEnable }) {
  const { t } = useTranslation('reminders');
  const [isEnabled, setIsEnabled] = usePreference(preferenceName);

  function handleChange(value) {
    setIsEnabled(value);
    if (value) {
      onEnable();
    }
  }

  return (
    <SwitchRow
      leading={<IconTile icon={icon} size={40} />}
      title={t(`settings.${preferenceName}.title`)}
      subtitle={t(`settings.${preferenceName}.subtitle`)}
      value={isEnabled}
      onChange={handleChange}
    />
  );
}

/** The Reminders section of Settings. */
export function ReminderSettings() {
  const { t } = useTranslation('reminders');
  const { status, requestIfUndetermined, openSettings } = useNotificationPermission();

  return (
    <>
      <SectionHeader title={t('title')} />
      <Card hasRows>
        <ReminderSwitch
          preferenceName="remindsMilestones"
          icon="heart"
          onEnable={requestIfUndetermined}
        />
        <ReminderSwitch
          preferenceName="remindsAnniversaries"
          icon="gift"
          onEnable={requestIfUndetermined}
        />
        {status && (
          <IconRow
            icon={status === 'denied' ? 'notifications-off' : 'notifications'}
            title={t(`permission.${status}.title`)}
            subtitle={t(`permission.${status}.subtitle`)}
            onPress={status === 'undetermined' ? requestIfUndetermined : openSettings}
          />
        )}
      </Card>
    </>
  );
}
