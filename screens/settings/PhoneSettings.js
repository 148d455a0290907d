import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/base/Card.js';
import { IconRow } from '../../components/layout/IconRow.js';
import { SectionHeader } from '../../components/layout/SectionHeader.js';
import { OptionSheet } from '../../components/overlays/OptionSheet.js';
import { useAdapters } from '../../contexts/AdaptersContext.js';
import { usePreference } from '../../contexts/PreferencesContext.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { usePermissionStatus } from '../../hooks/usePermissionStatus.js';

const LANGUAGE_CHOICES = [{ value: 'system' }, { value: 'ko' }, { value: 'en' }];
const THEME_CHOICES = [
  { value: 'system', icon: 'phone-portrait' },
  { value: 'light', icon: 'sunny' },
  { value: 'dark', icon: 'moon' },
];

function PreferenceRow({ name, icon, choices }) {
  const { t } = useTranslation('settings');
  const [selectedValue, setSelectedValue] = usePreference(name);
  const [isOpen, setIsOpen] = useState(false);
  const title = t(`${name}.title`);
  const getLabel = (value) => t(`${name}.options.${value}`);

  return (
    <>
      <IconRow
        icon={icon}
        title={title}
        subtitle={getLabel(selectedValue)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={choices.map((choice) => ({ ...choice, label: getLabel(choice.value) }))}
          selectedValue={selectedValue}
          onSelect={setSelectedValue}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function LocationPermissionRow() {
  const { t } = useTranslation('settings');
  const { location } = useAdapters();
  const { status, requestPermission } = usePermissionStatus(location);
  const canRequest = status === 'undetermined' || status === 'denied';
  const [changePermission] = useAsyncAction(
    canRequest ? requestPermission : location.openSettings,
    'common:errors.openFailed',
  );

  return (
    <IconRow
      icon="location"
      color={status === 'granted' ? 'success' : 'link'}
      title={t('location.title')}
      subtitle={status && t(`location.${status}`)}
      onPress={changePermission}
    />
  );
}

/** The settings that belong to this phone rather than to the account. */
export function PhoneSettings() {
  const { t } = useTranslation('settings');
  return (
    <>
      <SectionHeader title={t('sections.phone')} />
      <Card hasRows>
        <PreferenceRow name="language" icon="language" choices={LANGUAGE_CHOICES} />
        <PreferenceRow name="theme" icon="contrast" choices={THEME_CHOICES} />
        <LocationPermissionRow />
      </Card>
    </>
  );
}
