import { useTranslation } from 'react-i18next';
import { Card } from '../../components/base/Card.js';
import { IconButton } from '../../components/base/IconButton.js';
import { IconTile } from '../../components/base/IconTile.js';
import { ListRow } from '../../components/layout/ListRow.js';
import { SPACING } from '../../constants/theme.js';
import { createThemedStyles } from '../../contexts/ThemeContext.js';
import { useToday } from '../../contexts/TodayContext.js';
import { formatOccasionTiming, formatOccasionTitle } from '../../services/occasionText.js';
import { countDaysBetween } from '../../utils/calendarDate.js';
import { useDueReminders } from './useOccasions.js';

function ReminderCard({ occasion, onDismiss }) {
  const { t, i18n } = useTranslation('reminders');
  const styles = useStyles();
  const dayCount = countDaysBetween(useToday(), occasion.date);
  const title = formatOccasionTitle(occasion, i18n);

  return (
    <Card hasRows style={styles.card}>
      <ListRow
        leading={<IconTile icon="notifications" color="secondPartner" isFilled />}
        title={title}
        subtitle={formatOccasionTiming(occasion, dayCount, i18n)}
        trailing={<IconButton icon="close" label={t('dismiss', { title })} onPress={onDismiss} />}
      />
    </Card>
  );
}

/** A card for each due reminder until it is dismissed. On the day, CelebrationCard replaces it. */
export function DueReminders() {
  const today = useToday();
  const [reminders, dismissReminders] = useDueReminders('dismissedReminderIds');

  return reminders
    .filter(({ occasion }) => occasion.date > today)
    .map((reminder) => (
      <ReminderCard
        key={reminder.id}
        occasion={reminder.occasion}
        onDismiss={() => dismissReminders([reminder])}
      />
    ));
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { paddingRight: SPACING.xs, backgroundColor: colors.accentTint },
}));
