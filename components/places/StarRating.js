import { range } from 'es-toolkit/math';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_STARS } from '../../constants/limits.js';
import { Icon } from '../base/Icon.js';

/** The couple's rating, read-only. Renders nothing when `stars` is null. */
export function StarRating({ stars, size = 14 }) {
  const { t } = useTranslation();
  if (!stars) {
    return null;
  }
  return (
    <View accessible role="img" aria-label={t('stars', { count: stars })} style={styles.row}>
      {range(MAX_STARS).map((index) => (
        <Icon key={index} name="star" size={size} color={index < stars ? 'star' : 'border'} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 1 },
});
