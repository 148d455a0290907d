import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ClusterPin,
  LandmarkPin,
  MichelinPin,
  PlacePin,
} from '../../components/places/PlacePin.js';
import { useLanguage } from '../../contexts/LanguageContext.js';
import { getPinName } from '../../domain/map/pins.js';
import { MapMarker } from './MapMarker.js';

const SELECTED_MARKER_PROPS = { size: 60, zIndex: 2 };
const SELECTED_PIN_SIZE = 44;

// The markers take primitive props, so each re-renders only when its own pin changes.
const PinMarker = memo(function PinMarker({ category, isWish, isInGuide, isSelected, ...props }) {
  const size = isSelected ? SELECTED_PIN_SIZE : undefined;
  return (
    <MapMarker
      key={[category, isWish, isInGuide].join()}
      {...props}
      {...(isSelected && SELECTED_MARKER_PROPS)}
    >
      {category ? (
        <PlacePin category={category} isWish={isWish} isInGuide={isInGuide} size={size} />
      ) : (
        <MichelinPin size={size} />
      )}
    </MapMarker>
  );
});

const ClusterMarker = memo(function ClusterMarker({ pinCount, ...props }) {
  const { t } = useTranslation('map');
  return (
    <MapMarker label={t('cluster', { count: pinCount })} size={52} zIndex={1} {...props}>
      <ClusterPin pinCount={pinCount} />
    </MapMarker>
  );
});

function getPinProps({ id, lat, lng, venue, entry }, language) {
  return {
    id,
    lat,
    lng,
    label: getPinName({ venue, entry }, language),
    category: venue?.place.category,
    isWish: venue?.place.status === 'wish',
    isInGuide: entry !== null,
  };
}

/** Draws `markers`, and above them the pin or landmark of `selection`. */
export const PinOverlays = memo(function PinOverlays({ markers, selection }) {
  const language = useLanguage();
  const { pin: selectedPin, landmark } = selection ?? {};

  function renderMarker(marker) {
    const { id, lat, lng, pinCount } = marker;
    return pinCount ? (
      <ClusterMarker key={id} id={id} lat={lat} lng={lng} pinCount={pinCount} />
    ) : (
      <PinMarker key={id} {...getPinProps(marker, language)} />
    );
  }

  return (
    <>
      {markers.map(renderMarker)}
      {selectedPin && (
        <PinMarker key={selectedPin.id} isSelected {...getPinProps(selectedPin, language)} />
      )}
      {landmark && (
        <MapMarker
          lat={landmark.lat}
          lng={landmark.lng}
          label={landmark.name}
          {...SELECTED_MARKER_PROPS}
        >
          <LandmarkPin size={SELECTED_PIN_SIZE} />
        </MapMarker>
      )}
    </>
  );
});
