import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../components/base/Button.js';
import { Card } from '../../components/base/Card.js';
import { DateField } from '../../components/forms/DateField.js';
import { TextField } from '../../components/forms/TextField.js';
import { Header } from '../../components/layout/Header.js';
import { Screen } from '../../components/layout/Screen.js';
import { ScrollContent } from '../../components/layout/ScrollContent.js';
import { useAccount } from '../../contexts/SessionContext.js';
import { useToday } from '../../contexts/TodayContext.js';
import { calendarDateSchema, nicknameSchema } from '../../domain/fieldSchemas.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useCouple } from '../../hooks/useCouple.js';

const formSchema = z.object({ nickname: nicknameSchema, startDate: calendarDateSchema });

export function PairingScreen({ navigation }) {
  const { t } = useTranslation('pairing');
  const { displayName, createCouple } = useAccount();
  const { couple } = useCouple();
  const today = useToday();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { nickname: displayName, startDate: today },
  });
  const { field: startDate } = useController({ control, name: 'startDate' });
  const [startSolo, isStarting] = useAsyncAction(
    handleSubmit((values) => createCouple({ ...values, shouldCreateInvite: false })),
    'pairing:failed',
  );

  useEffect(() => {
    if (couple) {
      navigation.replace('Tabs');
    }
  }, [couple, navigation]);

  return (
    <Screen
      header={<Header title={t('title')} />}
      footer={<Button label={t('startSolo')} isLoading={isStarting} onPress={startSolo} />}
    >
      <ScrollContent>
        <Card>
          <TextField control={control} name="nickname" label={t('nickname')} />
        </Card>
        <Card>
          <DateField label={t('startDate')} value={startDate.value} onChange={startDate.onChange} />
        </Card>
      </ScrollContent>
    </Screen>
  );
}
