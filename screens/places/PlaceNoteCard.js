import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/base/Card.js';
import { Text } from '../../components/base/Text.js';
import { Avatar } from '../../components/couple/Avatar.js';
import { SPACING } from '../../constants/theme.js';
import { useMember } from '../../hooks/useCouple.js';

/** The note of `place`, and who logged it. */
export function PlaceNoteCard({ place }) {
  const { t } = useTranslation('places');
  const { nickname } = useMember(place.createdBy);

  return (
    <Card style={styles.card}>
      {place.note !== '' && <Text selectable>{place.note}</Text>}
      <View style={styles.author}>
        <Avatar userId={place.createdBy} size={24} />
        <Text variant="caption" color="muted" style={styles.authorLabel}>
          {t('detail.loggedBy', { nickname })}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  author: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  authorLabel: { flex: 1 },
});
