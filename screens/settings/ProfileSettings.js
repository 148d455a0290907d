import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/base/Card.js';
import { IconTile } from '../../components/base/IconTile.js';
import { Avatar } from '../../components/couple/Avatar.js';
import { DateField } from '../../components/forms/DateField.js';
import { ListRow } from '../../components/layout/ListRow.js';
import { SPACING } from '../../constants/theme.js';
import { useAccount } from '../../contexts/SessionContext.js';
import { createThemedStyles } from '../../contexts/ThemeContext.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useCouple } from '../../hooks/useCouple.js';
import { useDayCount } from '../../hooks/useDayCount.js';
import { NicknameSheet } from './NicknameSheet.js';

/** The user's nickname and the couple's start date. */
export function ProfileSettings() {
  const { t } = useTranslation('settings');
  const styles = useStyles();
  const { userId, profile, couple } = useCouple();
  const { shortLabel } = useDayCount();
  const [changeStartDate] = useAsyncAction(useAccount().updateStartDate);
  const [isEditingNickname, setIsEditingNickname] = useState(false);

  return (
    <Card hasRows>
      <ListRow
        leading={<Avatar userId={userId} size={52} />}
        title={profile.nickname}
        subtitle={t('nickname.change')}
        trailing={<IconTile icon="create" size={36} />}
        onPress={() => setIsEditingNickname(true)}
      />
      <View style={styles.startDate}>
        <DateField
          label={t('startDate')}
          hint={shortLabel}
          value={couple.startDate}
          onChange={changeStartDate}
        />
      </View>
      {isEditingNickname && (
        <NicknameSheet nickname={profile.nickname} onClose={() => setIsEditingNickname(false)} />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  startDate: {
    marginTop: SPACING.sm,
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
