import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/base/Chip.js';
import { FieldRow } from '../../components/forms/FieldRow.js';
import { PlaceListRow } from '../../components/places/PlaceListRow.js';
import { useRecord } from '../../hooks/useRecords.js';
import { PlacePickerSheet } from './PlacePickerSheet.js';

/** The `placeId` field. A deleted place is hidden but stays linked, in case it is restored. */
export function PlaceField({ control }) {
  const { t } = useTranslation('ledger');
  const { field } = useController({ control, name: 'placeId' });
  const place = useRecord('places', field.value);
  const [isPicking, setIsPicking] = useState(false);
  const openPicker = () => setIsPicking(true);

  return (
    <>
      <FieldRow label={t('form.place')}>
        {place ? (
          <Chip icon="close" label={t('form.unlinkPlace')} onPress={() => field.onChange(null)} />
        ) : (
          <Chip icon="location-outline" label={t('form.choosePlace')} onPress={openPicker} />
        )}
      </FieldRow>
      {place && <PlaceListRow place={place} onPress={openPicker} />}
      {isPicking && (
        <PlacePickerSheet onSelect={field.onChange} onClose={() => setIsPicking(false)} />
      )}
    </>
  );
}
