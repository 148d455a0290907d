import { useTranslation } from 'react-i18next';
import { ProgressBar } from '../base/ProgressBar.js';

export const PROGRESS_COLORS_BY_STATE = {
  active: 'accent',
  completed: 'star',
  expired: 'borderStrong',
};

export function MissionProgressBar({ mission: { progress, target, state } }) {
  const { t } = useTranslation('missions');
  return (
    <ProgressBar
      label={t('progress', { progress, target })}
      ratio={progress / target}
      color={PROGRESS_COLORS_BY_STATE[state]}
    />
  );
}
