import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/base/Text.js';
import { ListRow } from '../../components/layout/ListRow.js';
import { RecordSyncStatus } from '../../components/sync/RecordSyncStatus.js';
import { SIZES, SPACING } from '../../constants/theme.js';
import { useToday } from '../../contexts/TodayContext.js';
import { useFormatDate } from '../../hooks/useFormatDate.js';
import { formatOccasionTitle } from '../../services/occasionText.js';
import { countDaysBetween } from '../../utils/calendarDate.js';
import { OccasionTile } from './OccasionTile.js';

const MAX_HIGHLIGHTED_DAYS = 30;

/** "D-12" before `date`, "D-Day" on it and "12 days ago" after it. */
function Countdown({ date }) {
  const { t } = useTranslation('together');
  const dayCount = countDaysBetween(useToday(), date);

  if (dayCount < 0) {
    return (
      <Text variant="caption" color="muted">
        {t('daysAgo', { count: -dayCount })}
      </Text>
    );
  }
  return (
    <Text variant="bodyStrong" color={dayCount <= MAX_HIGHLIGHTED_DAYS ? 'accentText' : 'muted'}>
      {dayCount === 0 ? t('dDay') : `D-${dayCount}`}
    </Text>
  );
}

/** An occasion with its date and countdown. An anniversary's row opens its form. */
export function OccasionRow({ occasion }) {
  const { i18n } = useTranslation();
  const navigation = useNavigation();
  const formatDate = useFormatDate();
  const { kind, date, anniversary } = occasion;
  const isCurrentYear = date.startsWith(useToday().slice(0, 4));

  return (
    <View>
      <ListRow
        leading={<OccasionTile kind={kind} />}
        title={formatOccasionTitle(occasion, i18n)}
        subtitle={formatDate(date, isCurrentYear ? 'weekday' : 'full')}
        trailing={<Countdown date={date} />}
        onPress={
          anniversary &&
          (() => navigation.navigate('AnniversaryForm', { anniversaryId: anniversary.id }))
        }
      />
      {anniversary && (
        <RecordSyncStatus
          collection="anniversaries"
          id={anniversary.id}
          style={styles.syncStatus}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  syncStatus: { marginLeft: SIZES.touchTarget + SPACING.md, marginBottom: SPACING.xs },
});
