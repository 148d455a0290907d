import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/base/Icon.js';
import { IconTile } from '../../components/base/IconTile.js';
import { CATEGORY_STYLES, GRADE_COLORS, RADII } from '../../constants/theme.js';
import { findMissionTemplate } from '../../domain/missions/templates.js';

/** The IconTile props of every mission type and every template goal. */
export const GOAL_STYLES = {
  newDongs: { icon: 'flag', color: 'accent' },
  newRegions: { icon: 'train', color: CATEGORY_STYLES.travel.color },
  visits: { icon: 'heart', color: 'accent' },
  wishCompleted: { icon: 'bookmark', color: CATEGORY_STYLES.activity.color },
  custom: { icon: 'sparkles', color: 'claimed' },
  cooking: { icon: 'flame', color: CATEGORY_STYLES.restaurant.color },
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
  const { icon, color } = GOAL_STYLES[findMissionTemplate(templateId)?.goal ?? type];
  return <IconTile icon={icon} color={state === 'expired' ? 'muted' : color} size={size} />;
}

const styles = StyleSheet.create({
  trophy: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: GRADE_COLORS.S.fill,
  },
});
