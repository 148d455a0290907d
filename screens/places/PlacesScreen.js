import { useTranslation } from 'react-i18next';
import { Header } from '../../components/layout/Header.js';
import { Screen } from '../../components/layout/Screen.js';

export function PlacesScreen() {
  const { t } = useTranslation();
  return <Screen header={<Header title={t('tabs.Places')} />} />;
}
