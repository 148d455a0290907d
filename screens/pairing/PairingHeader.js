import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../components/base/SegmentedControl.js';
import { Header } from '../../components/layout/Header.js';
import { useSession } from '../../contexts/SessionContext.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useHasPreviousScreen } from './useHasPreviousScreen.js';

const MODES = ['create', 'join'];

export function PairingHeader({ mode, isFirstRun, onModeChange }) {
  const { t } = useTranslation('pairing');
  const hasPreviousScreen = useHasPreviousScreen();
  const [signOut] = useAsyncAction(useSession().signOut, 'pairing:errors.unexpected');
  const signOutAction = { icon: 'log-out-outline', label: t('signOut'), onPress: signOut };

  return (
    <Header
      title={t(`${mode}.title`)}
      subtitle={t('subtitle')}
      exit={hasPreviousScreen ? 'back' : undefined}
      actions={isFirstRun ? [signOutAction] : []}
    >
      <SegmentedControl
        variant="header"
        label={t('modeLabel')}
        options={MODES.map((value) => ({ value, label: t(`${value}.tab`) }))}
        value={mode}
        onChange={onModeChange}
      />
    </Header>
  );
}
