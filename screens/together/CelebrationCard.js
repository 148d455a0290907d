import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/base/Card.js';
import { IconButton } from '../../components/base/IconButton.js';
import { Text } from '../../components/base/Text.js';
import { CoupleAvatars } from '../../components/couple/Avatar.js';
import { Confetti } from '../../components/overlays/Confetti.js';
import { ShareImageSheet } from '../../components/sharing/ShareImageSheet.js';
import { SPACING } from '../../constants/theme.js';
import { formatOccasionTitle } from '../../services/occasionText.js';
import { CoupleCaption } from './CoupleCaption.js';
import { OccasionTile } from './OccasionTile.js';

/** Celebrates an `occasion` that falls on today, and shares it as an image. */
export function CelebrationCard({ occasion }) {
  const { t, i18n } = useTranslation('together');
  const [isSharing, setIsSharing] = useState(false);
  const { kind, count } = occasion;
  const title = formatOccasionTitle(occasion, i18n);

  return (
    <Card style={styles.centered}>
      <Confetti>
        <OccasionTile kind={kind} color="secondPartner" size={84} isFilled />
      </Confetti>
      <Text role="heading" variant="heading" isCentered>
        {t(`celebration.${kind}`, { count, title })}
      </Text>
      <Text color="muted" isCentered>
        {t('celebration.message')}
      </Text>
      <IconButton
        variant="tinted"
        icon="share-outline"
        label={t('celebration.share')}
        onPress={() => setIsSharing(true)}
        style={styles.shareButton}
      />
      {isSharing && (
        <ShareImageSheet title={t('celebration.share')} onClose={() => setIsSharing(false)}>
          <View style={styles.centered}>
            <Confetti>
              <CoupleAvatars size={72} ringColor="onPrimary" />
            </Confetti>
            <Text variant={kind === 'custom' ? 'title' : 'hero'} color="onPrimary" isCentered>
              {title}
            </Text>
            <CoupleCaption isCentered />
          </View>
        </ShareImageSheet>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', gap: SPACING.xs },
  shareButton: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
});
