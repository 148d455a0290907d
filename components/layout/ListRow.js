import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { Icon } from '../base/Icon.js';
import { Text } from '../base/Text.js';
import { Touchable } from '../base/Touchable.js';

/** A row in a Card or a Sheet; a button when given `onPress`. `children` follow the subtitle. */
export function ListRow({
  leading,
  title,
  titleColor,
  subtitle,
  trailing,
  hasChevron,
  style,
  children,
  ...props
}) {
  const Container = props.onPress ? Touchable : View;
  return (
    <Container style={[styles.row, style]} {...props}>
      {leading}
      <View style={styles.body}>
        <Text variant="itemTitle" color={titleColor} numberOfLines={2}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        )}
        {children}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={18} color="muted" />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 6,
  },
  body: { flex: 1 },
});
