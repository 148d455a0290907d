import { useTranslation } from 'react-i18next';
import { Card } from '../../components/base/Card.js';
import { Header } from '../../components/layout/Header.js';
import { IconRow } from '../../components/layout/IconRow.js';
import { Screen } from '../../components/layout/Screen.js';
import { ScrollContent } from '../../components/layout/ScrollContent.js';
import { SectionHeader } from '../../components/layout/SectionHeader.js';
import { LeaveSettings } from '../pairing/LeaveSettings.js';
import { PartnerSettings } from '../pairing/PartnerSettings.js';
import { ReminderSettings } from '../together/ReminderSettings.js';
import { PhoneSettings } from './PhoneSettings.js';
import { ProfileSettings } from './ProfileSettings.js';
import { RecordSettings } from './RecordSettings.js';
import { SignOutRow } from './SignOutRow.js';

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation('settings');
  return (
    <Screen header={<Header title={t('title')} exit="back" />}>
      <ScrollContent>
        <ProfileSettings />
        <PartnerSettings />
        <RecordSettings />
        <ReminderSettings />
        <PhoneSettings />
        <SectionHeader title={t('sections.more')} />
        <Card hasRows>
          <IconRow
            icon="information-circle"
            title={t('about.title')}
            onPress={() => navigation.navigate('About')}
          />
          <SignOutRow />
        </Card>
        <LeaveSettings />
      </ScrollContent>
    </Screen>
  );
}
