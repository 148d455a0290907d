import { useTranslation } from 'react-i18next';
import { PagedRows } from '../../components/layout/PagedRows.js';
import { Sheet } from '../../components/overlays/Sheet.js';
import { MichelinListRow } from '../../components/places/MichelinListRow.js';
import { PlaceListRow } from '../../components/places/PlaceListRow.js';

/** Lists `pins` that no zoom can separate. Choosing one closes the sheet and calls `onSelect(pin)`. */
export function PinListSheet({ pins, onSelect, onClose }) {
  const { t } = useTranslation('map');

  function renderPin(pin) {
    function selectPin() {
      onClose();
      onSelect(pin);
    }
    return pin.venue ? (
      <PlaceListRow key={pin.id} place={pin.venue.place} onPress={selectPin} />
    ) : (
      <MichelinListRow key={pin.id} entry={pin.entry} onPress={selectPin} />
    );
  }

  return (
    <Sheet title={t('sameSpot', { count: pins.length })} onClose={onClose}>
      <PagedRows items={pins} renderItem={renderPin} />
    </Sheet>
  );
}
