import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AreaTile } from '../../components/areas/AreaOutline.js';
import { Card } from '../../components/base/Card.js';
import { IconButton } from '../../components/base/IconButton.js';
import { Text } from '../../components/base/Text.js';
import { Avatar } from '../../components/couple/Avatar.js';
import { ListRow } from '../../components/layout/ListRow.js';
import { RecordSyncStatus } from '../../components/sync/RecordSyncStatus.js';
import { SPACING } from '../../constants/theme.js';
import { useLanguage } from '../../contexts/LanguageContext.js';
import { formatAreaName, formatAreaParents } from '../../domain/areas/areaLabels.js';
import { findSpinWish } from '../../domain/wishArea.js';
import { useMember } from '../../hooks/useCouple.js';
import { useFormatDate } from '../../hooks/useFormatDate.js';
import { useRecords } from '../../hooks/useRecords.js';
import { toCalendarDate } from '../../utils/calendarDate.js';
import { preventLineBreaks } from '../../utils/text.js';

/** A card for a past spin: the dong, who spun it and when, and a button for its wish. */
export const SpinRow = memo(function SpinRow({ spin, onOpen, onSave, style }) {
  const { t } = useTranslation('roulette');
  const language = useLanguage();
  const navigation = useNavigation();
  const formatDate = useFormatDate();
  const { nickname } = useMember(spin.spunBy);
  const wish = findSpinWish(spin, useRecords('places'));
  const name = formatAreaName(spin.dongCode, language);
  const openWish = () => navigation.navigate('PlaceDetail', { placeId: wish.id });

  return (
    <Card hasRows style={style}>
      <View style={styles.line}>
        <ListRow
          leading={<AreaTile areaCode={spin.dongCode} />}
          title={name}
          subtitle={formatAreaParents(spin.dongCode, language)}
          onPress={() => onOpen(spin)}
          style={styles.flexible}
        >
          <View style={styles.author}>
            <Avatar userId={spin.spunBy} size={18} />
            <Text variant="small" color="muted" style={styles.flexible}>
              {nickname} · {preventLineBreaks(formatDate(toCalendarDate(spin.spunAt)))}
            </Text>
          </View>
        </ListRow>
        <IconButton
          icon={wish ? 'bookmark' : 'bookmark-outline'}
          color={wish ? 'link' : 'muted'}
          label={wish ? `${t('save.open')}: ${name}` : t('save.named', { name })}
          onPress={wish ? openWish : () => onSave(spin)}
        />
      </View>
      <RecordSyncStatus collection="spins" id={spin.id} style={styles.syncStatus} />
    </Card>
  );
});

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.sm },
  flexible: { flex: 1 },
  author: { flexDirection: 'row', alignItems: 'center', gap: 6, marginTop: SPACING.xs },
  syncStatus: { marginBottom: SPACING.xs },
});
