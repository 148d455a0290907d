import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/base/Text.js';
import { SPACING } from '../../constants/theme.js';

/** "1 / 2", with the progress in the text style `variant`. */
export function MissionFraction({ mission: { progress, target }, variant }) {
  return (
    <View style={styles.fraction}>
      <Text variant={variant} isTabular>
        {progress}
      </Text>
      <Text variant="captionStrong" color="muted" isTabular>
        / {target}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  fraction: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xs },
});
