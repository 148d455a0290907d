import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LIGHT_THEME, RADII, SPACING } from '../../constants/theme.js';
import { useAdapters } from '../../contexts/AdaptersContext.js';
import { ThemeContext } from '../../contexts/ThemeContext.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { Button } from '../base/Button.js';
import { Icon } from '../base/Icon.js';
import { Text } from '../base/Text.js';
import { BrandGradient } from '../layout/BrandGradient.js';
import { Sheet } from '../overlays/Sheet.js';

/** Previews `children` on the brand's poster, always in the light theme, and shares it as a PNG. */
export function ShareImageSheet({ title, subtitle, onClose, children }) {
  const { t } = useTranslation();
  const { sharing } = useAdapters();
  const posterRef = useRef(null);
  const [shareImage, isSharing] = useAsyncAction(
    () => sharing.shareViewImage(posterRef.current),
    'common:errors.shareFailed',
  );

  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      onClose={onClose}
      footer={
        <Button
          icon="share-outline"
          label={t('shareImage')}
          isLoading={isSharing}
          onPress={shareImage}
        />
      }
    >
      <View style={styles.frame}>
        {/* Android can only capture a view that has not been flattened into its parent. */}
        <View ref={posterRef} collapsable={false}>
          <ThemeContext value={LIGHT_THEME}>
            <BrandGradient style={styles.poster}>
              {children}
              <View style={styles.signature}>
                <Icon name="heart" size={14} color="onPrimary" />
                <Text variant="captionStrong" color="onPrimary">
                  {t('appName')}
                </Text>
              </View>
            </BrandGradient>
          </ThemeContext>
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADII.card, overflow: 'hidden' },
  poster: { gap: SPACING.md, padding: SPACING.xl },
  signature: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
});
