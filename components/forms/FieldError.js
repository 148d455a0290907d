import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { Icon } from '../base/Icon.js';
import { Text } from '../base/Text.js';

/** Shows a react-hook-form `error` whose message has the format of domain/fieldSchemas.js. */
export function FieldError({ error }) {
  const { t } = useTranslation();
  const [messageKey, limit] = error?.message.split('|') ?? [];
  const message = messageKey && t(messageKey, { limit });
  useAnnouncement(message);

  if (!message) {
    return null;
  }
  return (
    <View role="alert" style={styles.row}>
      <Icon name="alert-circle" size={16} color="danger" />
      <Text variant="caption" color="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  message: { flex: 1 },
});
