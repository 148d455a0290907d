import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { Button } from '../base/Button.js';
import { IconTile } from '../base/IconTile.js';
import { Text } from '../base/Text.js';

/** Shows `illustration`, or else `icon`, above the text. `action` holds the props of a Button. */
export function EmptyState({ illustration, icon, title, message, action }) {
  return (
    <View style={styles.container}>
      {illustration ?? <IconTile icon={icon} size={72} />}
      <Text role="heading" variant="heading" isCentered style={styles.title}>
        {title}
      </Text>
      {Boolean(message) && (
        <Text color="muted" isCentered>
          {message}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xxl,
    paddingHorizontal: SPACING.lg,
  },
  title: { marginTop: SPACING.sm },
  action: { alignSelf: 'stretch', marginTop: SPACING.md },
});
