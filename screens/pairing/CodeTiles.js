import { range } from 'es-toolkit/math';
import { View } from 'react-native';
import { Text } from '../../components/base/Text.js';
import { RADII } from '../../constants/theme.js';
import { createThemedStyles } from '../../contexts/ThemeContext.js';
import { INVITE_CODE_LENGTH } from '../../domain/inviteCode.js';

/** One tile for each character of a complete or partial invite `code`. */
export function CodeTiles({ code, isEditable, isInvalid, focusedIndex, style, ...props }) {
  const styles = useStyles();
  return (
    <View style={[styles.row, style]} {...props}>
      {range(INVITE_CODE_LENGTH).map((index) => (
        <View
          key={index}
          style={[
            styles.tile,
            isEditable && styles.editable,
            isInvalid && styles.invalid,
            index === focusedIndex && styles.focused,
          ]}
        >
          <Text variant="title" color="link" allowFontScaling={false} style={styles.character}>
            {code[index]}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: 6, backgroundColor: colors.surface },
  tile: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.background,
    borderRadius: RADII.field,
    backgroundColor: colors.background,
  },
  editable: { borderColor: colors.border },
  invalid: { borderColor: colors.danger },
  focused: { borderColor: colors.link },
  character: { fontSize: 28, lineHeight: 34 },
}));
