import { useState } from 'react';
import { FormProvider, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/base/Notice.js';
import { SegmentedControl } from '../../components/base/SegmentedControl.js';
import { Header } from '../../components/layout/Header.js';
import { Screen } from '../../components/layout/Screen.js';
import { ScrollContent } from '../../components/layout/ScrollContent.js';
import { PLACE_STATUSES } from '../../constants/records.js';
import { useRecord } from '../../hooks/useRecords.js';
import { DeletedPlaceScreen } from '../places/DeletedPlaceScreen.js';
import { FixedVenueCard } from './FixedVenueCard.js';
import { LocationCard } from './LocationCard.js';
import { SaveButtons } from './SaveButtons.js';
import { useFormScroll } from './useFormScroll.js';
import { useLocationField } from './useLocationField.js';
import { usePlaceForm } from './usePlaceForm.js';
import { useSubmitPlace } from './useSubmitPlace.js';
import { useVenueMatch } from './useVenueMatch.js';
import { VenueCard } from './VenueCard.js';
import { VisitCard } from './VisitCard.js';

function StatusControl() {
  const { t } = useTranslation('placeForm');
  const { field } = useController({ name: 'status' });
  return (
    <SegmentedControl
      variant="header"
      label={t('fields.status')}
      options={PLACE_STATUSES.map((value) => ({ value, label: t(`places:statuses.${value}`) }))}
      value={field.value}
      onChange={field.onChange}
    />
  );
}

/** `place` is the version that the form opened, and null in the mode `add`. */
function PlaceForm({ mode, place, isDeleted, initialValues }) {
  const { t } = useTranslation('placeForm');
  const { scrollProps, nameCardProps, scrollToTop } = useFormScroll();
  const { form, textKey, reloadTexts } = usePlaceForm({ mode, place, initialValues });
  const locationField = useLocationField(form, { onNameReplaced: reloadTexts });
  const venueMatch = useVenueMatch(form, place);
  const submission = useSubmitPlace(form, {
    mode,
    place,
    venue: venueMatch.venue,
    onLocationError: scrollToTop,
    onReset() {
      reloadTexts();
      scrollToTop();
    },
  });

  const canChangeStatus = mode === 'add' || mode === 'edit';
  const canChangeVenue = canChangeStatus || place.isWishArea;
  return (
    <FormProvider {...form}>
      <Screen
        header={
          <Header exit="close" title={t(`titles.${mode}`)}>
            {canChangeStatus && <StatusControl />}
          </Header>
        }
        footer={<SaveButtons mode={mode} {...submission} />}
      >
        <ScrollContent testID="place-form" {...scrollProps}>
          {isDeleted && mode !== 'visitAgain' && <Notice message={t('deletedMeanwhile')} />}
          {canChangeVenue ? (
            <>
              <LocationCard locationField={locationField} />
              <VenueCard
                textKey={textKey}
                venueMatch={venueMatch}
                onSuggestionPress={locationField.fillVenue}
                {...nameCardProps}
              />
            </>
          ) : (
            <FixedVenueCard place={place} />
          )}
          <VisitCard control={form.control} textKey={textKey} />
        </ScrollContent>
      </Screen>
    </FormProvider>
  );
}

/**
 * Takes no parameters, `{ initialValues: { lat, lng, name, category, status, michelinId } }`, or
 * `{ placeId, mode }`, where `mode` is `edit`, `markVisited` or `visitAgain`.
 */
export function PlaceFormScreen({ route }) {
  const { placeId, mode = 'add', initialValues = {} } = route.params ?? {};
  const latestPlace = useRecord('places', placeId);
  // The partner may edit or delete the place meanwhile, which must not disturb the input.
  const [place] = useState(latestPlace);

  if (mode !== 'add' && !place) {
    return <DeletedPlaceScreen />;
  }
  const isDeleted = place !== null && latestPlace === null;
  return (
    <PlaceForm mode={mode} place={place} isDeleted={isDeleted} initialValues={initialValues} />
  );
}
