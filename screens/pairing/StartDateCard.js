import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/base/Card.js';
import { DateField } from '../../components/forms/DateField.js';
import { useAccount } from '../../contexts/SessionContext.js';
import { useToday } from '../../contexts/TodayContext.js';
import { countDaysTogether } from '../../domain/milestones.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useCouple } from '../../hooks/useCouple.js';

/** Edits the form's `startDate`, which a new couple receives, and that of an existing couple. */
export function StartDateCard({ control }) {
  const { t } = useTranslation('pairing');
  const { updateStartDate } = useAccount();
  const { couple } = useCouple();
  const { field } = useController({ control, name: 'startDate' });
  const startDate = couple?.startDate ?? field.value;
  const dayCount = countDaysTogether(startDate, useToday());

  const [changeStartDate] = useAsyncAction(async (date) => {
    field.onChange(date);
    if (couple) {
      await updateStartDate(date);
    }
  });

  return (
    <Card hasRows>
      <DateField
        label={t('startDate.label')}
        hint={
          dayCount > 0
            ? t('startDate.today', { dayCount })
            : t('startDate.upcoming', { count: -dayCount })
        }
        value={startDate}
        onChange={changeStartDate}
      />
    </Card>
  );
}
