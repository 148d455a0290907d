import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BrandGradient } from '../../components/layout/BrandGradient.js';
import { SPACING } from '../../constants/theme.js';
import { SeoulIllustration } from './SeoulIllustration.js';

/** Takes the height that the text leaves, so the button stays in view on a short phone. */
function FittedIllustration() {
  const [size, setSize] = useState(null);
  return (
    <View onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)} style={styles.illustration}>
      <View style={StyleSheet.absoluteFill}>
        {size && <SeoulIllustration width={size.width} height={size.height} />}
      </View>
    </View>
  );
}

/** A page that needs neither an account nor a navigator: the map of Seoul above `children`. */
export function BrandScreen({ children }) {
  const { top, bottom } = useSafeAreaInsets();

  return (
    <BrandGradient style={styles.screen}>
      <StatusBar style="light" />
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[
          styles.content,
          { paddingTop: top, paddingBottom: bottom + SPACING.sm },
        ]}
      >
        <FittedIllustration />
        {children}
      </ScrollView>
    </BrandGradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.xl },
  illustration: { flexGrow: 1, minHeight: 96 },
});
