import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/base/Icon.js';
import { IconTile } from '../../components/base/IconTile.js';
import { CATEGORY_STYLES, GRADE_COLORS, RADII } from '../../constants/theme.js';
import { findMissionTemplate } from '../../domain/missions/templates.js';

/** The IconTile props of every mission type and every template goal. */
const GOAL_STYLES = {
  newDongs: { icon: 'flag', color: 'accent' },
  newRegions: { ...CATEGORY_STYLES.travel, icon: 'train' },
  visits: { icon: 'heart', color: 'accent' },
  wishCompleted: { ...CATEGORY_STYLES.activity, icon: 'bookmark' },
  custom: { icon: 'sparkles', color: 'claimed' },
  cooking: { ...CATEGORY_STYLES.restaurant, icon: 'flame' },
  walks: { icon: 'moon', color: 'claimed' },
};

export function Trophy({ size }) {
  return (
    <View style={[styles.trophy, { width: size, height: size }]}>
      <Icon name="trophy" size={size / 2} color={GRADE_COLORS.S.text} />
    </View>
  );
}

/** The icon of an evaluated mission's goal: a trophy once completed, and grey once expired. */
export function MissionIcon({ mission: { templateId, type, state }, size = 44 }) {
  if (state === 'completed') {
    return <Trophy size={size} />;
  }
  const goalStyle = GOAL_STYLES[findMissionTemplate(templateId)?.goal ?? type];
  const tileProps = state === 'expired' ? { icon: goalStyle.icon, color: 'muted' } : goalStyle;
  return <IconTile {...tileProps} size={size} />;
}

const styles = StyleSheet.create({
  trophy: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: GRADE_COLORS.S.fill,
  },
});
