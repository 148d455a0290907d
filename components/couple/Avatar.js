import { StyleSheet, View } from 'react-native';
import { CATEGORY_STYLES, RADII } from '../../constants/theme.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { useCouple, useMember } from '../../hooks/useCouple.js';
import { Text } from '../base/Text.js';

const FORMER_PARTNER_COLOR = CATEGORY_STYLES.other.color;

/** Returns a member's colour, which follows their index in the couple, so both phones agree. */
export function useMemberColor(userId) {
  const { colors } = useTheme();
  const { memberIndex } = useMember(userId);
  return [colors.firstPartner, colors.secondPartner][memberIndex] ?? FORMER_PARTNER_COLOR;
}

/** A member's initial on their colour. */
export function Avatar({ userId, size = 36, style }) {
  const { nickname } = useMember(userId);
  const backgroundColor = useMemberColor(userId);
  // Destructuring iterates by code point, which keeps an emoji whole.
  const [initial] = nickname.toUpperCase();

  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor }, style]}
    >
      <Text
        variant="section"
        color="onPrimary"
        allowFontScaling={false}
        style={{ fontSize: size * 0.42, lineHeight: size * 0.56 }}
      >
        {initial}
      </Text>
    </View>
  );
}

/** The overlapping avatars of the couple's members. `ringColor` names a theme colour. */
export function CoupleAvatars({ size, ringColor = 'surface' }) {
  const { colors } = useTheme();
  const { couple } = useCouple();
  const ringStyle = { borderWidth: 2, borderColor: colors[ringColor] };

  return (
    <View style={styles.pair}>
      {couple.memberIds.map((memberId, index) => (
        <Avatar
          key={memberId}
          userId={memberId}
          size={size}
          style={[ringStyle, index > 0 && { marginLeft: -size / 4 }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
  pair: { flexDirection: 'row' },
});
