import { ScrollView, View } from 'react-native';
import { RADII, SPACING } from '../../constants/theme.js';
import { createThemedStyles } from '../../contexts/ThemeContext.js';
import { Text } from '../base/Text.js';
import { ModalLayer } from './ModalLayer.js';

/** A centred card, open while mounted: `illustration`, text, `children`, then the `actions`. */
export function Dialog({ illustration, title, message, actions, onClose, children }) {
  const styles = useStyles();
  return (
    <ModalLayer label={title} onClose={onClose} style={styles.layer}>
      <View style={styles.card}>
        <ScrollView
          tabIndex={0}
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          {illustration && <View style={styles.illustration}>{illustration}</View>}
          <View style={styles.texts}>
            <Text role="heading" variant="heading" isCentered>
              {title}
            </Text>
            {Boolean(message) && (
              <Text color="muted" isCentered>
                {message}
              </Text>
            )}
          </View>
          {children}
        </ScrollView>
        <View style={styles.actions}>{actions}</View>
      </View>
    </ModalLayer>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  layer: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: SPACING.xl },
  card: {
    width: '100%',
    maxWidth: 330,
    maxHeight: '86%',
    borderRadius: RADII.dialog,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  content: { gap: SPACING.lg, padding: SPACING.xxl, paddingBottom: 0 },
  illustration: { alignItems: 'center' },
  texts: { gap: 6 },
  actions: { gap: SPACING.sm, padding: SPACING.xxl, paddingTop: SPACING.xl },
}));
