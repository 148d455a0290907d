import { View } from 'react-native';
import { Icon } from '../../components/base/Icon.js';
import { Avatar } from '../../components/couple/Avatar.js';
import { RADII, SPACING } from '../../constants/theme.js';
import { createThemedStyles } from '../../contexts/ThemeContext.js';
import { useCouple } from '../../hooks/useCouple.js';

const AVATAR_SIZE = 60;

/** The user's avatar, a heart, and an outline where the partner's avatar will be. */
export function PairIllustration() {
  const styles = useStyles();
  const { userId, couple } = useCouple();

  return (
    <View style={styles.row}>
      {couple ? (
        <Avatar userId={userId} size={AVATAR_SIZE} />
      ) : (
        <View style={[styles.circle, styles.filled]}>
          <Icon name="person" size={26} color="onPrimary" />
        </View>
      )}
      <Icon name="heart" size={24} color="accent" />
      <View style={[styles.circle, styles.outlined]}>
        <Icon name="person-add-outline" size={24} color="muted" />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingTop: SPACING.md,
  },
  circle: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  filled: { backgroundColor: colors.firstPartner },
  outlined: { borderWidth: 2, borderStyle: 'dashed', borderColor: colors.borderStrong },
}));
