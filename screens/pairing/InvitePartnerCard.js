import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/base/Button.js';
import { Card } from '../../components/base/Card.js';
import { IconRow } from '../../components/layout/IconRow.js';
import { SPACING } from '../../constants/theme.js';
import { useCouple } from '../../hooks/useCouple.js';

/** Leads a solo user to Pairing. Renders nothing for a couple of two. */
export function InvitePartnerCard() {
  const { t } = useTranslation('pairing');
  const navigation = useNavigation();
  const { partnerId } = useCouple();

  if (partnerId) {
    return null;
  }
  return (
    <Card hasRows>
      <IconRow
        icon="heart"
        color="accent"
        title={t('inviteCard.title')}
        subtitle={t('inviteCard.message')}
      />
      <View style={styles.actions}>
        <Button
          isCompact
          label={t('inviteCard.invite')}
          onPress={() => navigation.navigate('Pairing', { mode: 'create' })}
          style={styles.action}
        />
        <Button
          isCompact
          variant="secondary"
          label={t('inviteCard.join')}
          onPress={() => navigation.navigate('Pairing', { mode: 'join' })}
          style={styles.action}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, paddingVertical: SPACING.sm },
  action: { flexGrow: 1 },
});
