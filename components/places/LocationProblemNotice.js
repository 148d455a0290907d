import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useAdapters } from '../../contexts/AdaptersContext.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { Button } from '../base/Button.js';
import { Notice } from '../base/Notice.js';

const PROBLEMS_FIXED_IN_SETTINGS = ['denied', 'blocked', 'approximate'];

/** Explains a `problem` of useCurrentLocation, or `approximate`. Renders nothing for null. */
export function LocationProblemNotice({ problem, onRetry, style }) {
  const { t } = useTranslation('places');
  const { location } = useAdapters();
  const [openSettings] = useAsyncAction(location.openSettings, 'common:errors.openFailed');

  if (!problem) {
    return null;
  }
  return (
    <View style={style}>
      <Notice icon="navigate-circle" message={t(`locationProblems.${problem}`)}>
        <View style={styles.actions}>
          {PROBLEMS_FIXED_IN_SETTINGS.includes(problem) && (
            <Button
              variant="text"
              isCompact
              label={t('common:actions.openSettings')}
              onPress={openSettings}
            />
          )}
          <Button variant="text" isCompact label={t('common:actions.retry')} onPress={onRetry} />
        </View>
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({
  // The margin takes back the blank part of the buttons' touch targets.
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    margin: -SPACING.sm,
  },
});
