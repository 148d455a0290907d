import { useTranslation } from 'react-i18next';
import { Button } from '../../components/base/Button.js';
import { Notice } from '../../components/base/Notice.js';
import { Header } from '../../components/layout/Header.js';
import { Screen } from '../../components/layout/Screen.js';
import { ScrollContent } from '../../components/layout/ScrollContent.js';
import { AnniversaryFields } from './AnniversaryFields.js';
import { useAnniversaryForm } from './useAnniversaryForm.js';

export function AnniversaryFormScreen({ route }) {
  const { t } = useTranslation('together');
  const anniversaryId = route.params?.anniversaryId;
  const form = useAnniversaryForm(anniversaryId);
  const deleteAction = {
    icon: 'trash-outline',
    label: t('delete.action'),
    onPress: form.deleteAnniversary,
  };

  return (
    <Screen
      header={
        <Header
          title={t(anniversaryId ? 'form.editHeading' : 'form.addHeading')}
          exit="close"
          actions={form.canDelete ? [deleteAction] : []}
        />
      }
      footer={<Button label={t('form.save')} isLoading={form.isSaving} onPress={form.submitForm} />}
    >
      <ScrollContent>
        {form.isDeletedElsewhere && <Notice message={t('form.deletedWhileEditing')} />}
        <AnniversaryFields control={form.control} isNew={!anniversaryId} />
      </ScrollContent>
    </Screen>
  );
}
