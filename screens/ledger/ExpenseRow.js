import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/base/Icon.js';
import { Text } from '../../components/base/Text.js';
import { Touchable } from '../../components/base/Touchable.js';
import { Avatar } from '../../components/couple/Avatar.js';
import { ListRow } from '../../components/layout/ListRow.js';
import { RecordSyncStatus } from '../../components/sync/RecordSyncStatus.js';
import { RADII, SIZES, SPACING } from '../../constants/theme.js';
import { createThemedStyles } from '../../contexts/ThemeContext.js';
import { useMember } from '../../hooks/useCouple.js';
import { useRecord } from '../../hooks/useRecords.js';
import { formatKrw } from '../../utils/currency.js';
import { ROW_ICON_SIZE, ROW_TEXT_INSET } from './rowLayout.js';

/** A longer nickname in the split label would take the width of the memo. */
const MAX_LABEL_NICKNAME_LENGTH = 7;
const PLACE_PILL_HEIGHT = 24;

function SplitLabel({ expense: { paidBy, splitType } }) {
  const { t } = useTranslation('ledger');
  const styles = useStyles();
  const { nickname } = useMember(paidBy);
  const namesPayer = splitType === 'payerOnly' && nickname.length <= MAX_LABEL_NICKNAME_LENGTH;

  return (
    <View style={styles.split}>
      <Text variant="caption" color="muted">
        {namesPayer ? t('expense.treatBy', { name: nickname }) : t(`expense.splits.${splitType}`)}
      </Text>
    </View>
  );
}

function PlaceLink({ place, onPress }) {
  const styles = useStyles();
  return (
    <Touchable role="link" aria-label={place.name} onPress={onPress} style={styles.link}>
      <View style={styles.pill}>
        <Icon name="location" size={13} color="link" />
        <Text variant="caption" color="link" numberOfLines={1} style={styles.placeName}>
          {place.name}
        </Text>
      </View>
    </Touchable>
  );
}

/** With `onOpenPlace(placeId)`, the row also links to the expense's place, unless it is deleted. */
export function ExpenseRow({ expense, onPress, onOpenPlace }) {
  const { t } = useTranslation('ledger');
  const styles = useStyles();
  const { nickname } = useMember(expense.paidBy);
  const place = useRecord('places', expense.placeId);
  const hasPlaceLink = Boolean(place && onOpenPlace);
  const payerLabel = t('paidBy', { name: nickname });

  return (
    <View>
      <View>
        <ListRow
          accessibilityHint={hasPlaceLink ? payerLabel : undefined}
          leading={<Avatar userId={expense.paidBy} size={ROW_ICON_SIZE} />}
          title={expense.memo || t('expense.untitled')}
          subtitle={hasPlaceLink ? null : payerLabel}
          trailing={
            <View style={[styles.amounts, hasPlaceLink && styles.amountsBesideLink]}>
              <Text variant="itemTitle" isTabular>
                {formatKrw(expense.amountKrw)}
              </Text>
              {!hasPlaceLink && <SplitLabel expense={expense} />}
            </View>
          }
          onPress={onPress}
        >
          {hasPlaceLink && <View style={styles.linkSpacer} />}
        </ListRow>
        {hasPlaceLink && (
          <View style={styles.linkLayer}>
            <PlaceLink place={place} onPress={() => onOpenPlace(place.id)} />
            <SplitLabel expense={expense} />
          </View>
        )}
      </View>
      <RecordSyncStatus collection="expenses" id={expense.id} style={styles.syncStatus} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  amounts: { alignItems: 'flex-end' },
  amountsBesideLink: { alignSelf: 'flex-start' },
  split: { pointerEvents: 'none' },
  // Screen readers cannot reach a control inside a button, so the link overlays a spacer in the row.
  linkSpacer: { height: PLACE_PILL_HEIGHT + SPACING.sm },
  linkLayer: {
    position: 'absolute',
    bottom: 0,
    left: ROW_TEXT_INSET,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  link: { flexShrink: 1, minHeight: SIZES.touchTarget, justifyContent: 'center' },
  pill: {
    minHeight: PLACE_PILL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.background,
  },
  placeName: { flexShrink: 1 },
  syncStatus: { marginLeft: ROW_TEXT_INSET },
}));
