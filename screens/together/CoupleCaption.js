import { useTranslation } from 'react-i18next';
import { Text } from '../../components/base/Text.js';
import { useToday } from '../../contexts/TodayContext.js';
import { useCouple, useMember } from '../../hooks/useCouple.js';
import { useFormatDate } from '../../hooks/useFormatDate.js';
import { preventLineBreaks } from '../../utils/text.js';

/** "Jiwoo and Minjun, since May 8, 2025", on the brand colour. */
export function CoupleCaption({ isCentered }) {
  const { t } = useTranslation('together');
  const today = useToday();
  const formatDate = useFormatDate();
  const { memberIds, startDate } = useCouple().couple;
  const firstName = useMember(memberIds[0]).nickname;
  const secondName = useMember(memberIds[1]).nickname;

  return (
    <Text variant="caption" color="onPrimaryMuted" isCentered={isCentered}>
      {t(startDate > today ? 'caption.starting' : 'caption.since', {
        names: memberIds.length > 1 ? t('caption.names', { firstName, secondName }) : firstName,
        date: preventLineBreaks(formatDate(startDate, 'full')),
      })}
    </Text>
  );
}
