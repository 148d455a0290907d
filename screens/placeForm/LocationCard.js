import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/base/Chip.js';
import { FieldError } from '../../components/forms/FieldError.js';
import { ListRow } from '../../components/layout/ListRow.js';
import { LocationProblemNotice } from '../../components/places/LocationProblemNotice.js';
import { PlaceMapCard } from '../../components/places/PlaceMapCard.js';
import { resolveArea } from '../../domain/areas/resolveArea.js';
import { needsRealLocation } from '../../domain/places/placeForm.js';
import { useFormatPlace } from '../../hooks/useFormatPlace.js';
import { ClaimHint } from './ClaimHint.js';
import { LocationPrompt } from './LocationPrompt.js';

const MAP_HEIGHT = 88;

/** Shows the chosen location and its dong, or asks for one. */
export function LocationCard({ locationField }) {
  const { t } = useTranslation('placeForm');
  const { formatPlaceArea } = useFormatPlace();
  const [status, category] = useWatch({ name: ['status', 'category'] });
  const { location, error, problem, locate, openPicker } = locationField;

  if (!location || needsRealLocation({ status, location })) {
    return <LocationPrompt locationField={locationField} />;
  }
  const area = resolveArea(location);
  const actionName = location.isApproximate ? 'checkPin' : 'change';
  return (
    <>
      <PlaceMapCard
        place={{ ...location, ...area, status, category }}
        mapHeight={MAP_HEIGHT}
        mapAction={
          <Chip
            icon="pencil"
            label={t(`location.${actionName}.label`)}
            aria-label={t(`location.${actionName}.accessibilityLabel`)}
            onPress={() => openPicker({ startsWithSearch: false })}
          />
        }
      >
        <ListRow title={formatPlaceArea(area)}>
          {error ? <FieldError error={error} /> : <ClaimHint area={area} status={status} />}
        </ListRow>
      </PlaceMapCard>
      {location.isApproximate && (
        <LocationProblemNotice problem={problem ?? 'approximate'} onRetry={locate} />
      )}
    </>
  );
}
