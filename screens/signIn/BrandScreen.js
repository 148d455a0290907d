import { StatusBar } from 'expo-status-bar';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BrandGradient } from '../../components/layout/BrandGradient.js';
import { SPACING } from '../../constants/theme.js';
import { SeoulIllustration } from './SeoulIllustration.js';

/** A page that needs neither an account nor a navigator: the map of Seoul above `children`. */
export function BrandScreen({ children }) {
  const { top, bottom } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();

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
        <View style={styles.illustration}>
          <SeoulIllustration width={width - 2 * SPACING.page} height={height * 0.36} />
        </View>
        {children}
      </ScrollView>
    </BrandGradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.xl },
  illustration: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
