import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '../../components/base/Card.js';
import { Text } from '../../components/base/Text.js';
import { SPACING } from '../../constants/theme.js';
import { PairIllustration } from './PairIllustration.js';

// On a shorter phone the illustration would push the code and the fields below the footer.
const MIN_ILLUSTRATED_WINDOW_HEIGHT = 700;

export function PairingCard({ heading, message, children }) {
  const { height } = useWindowDimensions();
  return (
    <Card style={styles.card}>
      {height >= MIN_ILLUSTRATED_WINDOW_HEIGHT && <PairIllustration />}
      <View style={styles.texts}>
        <Text role="heading" variant="heading" isCentered>
          {heading}
        </Text>
        <Text variant="caption" color="muted" isCentered>
          {message}
        </Text>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  texts: { gap: SPACING.xs },
});
