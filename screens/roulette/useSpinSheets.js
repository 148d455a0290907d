import { useState } from 'react';
import { AreaSheet } from '../../components/areas/AreaSheet.js';
import { SaveWishSheet } from './SaveWishSheet.js';

/** Returns `openSpin(spin)`, `saveSpin(spin)` and the `sheets` that they open, to be rendered. */
export function useSpinSheets() {
  const [openedSpin, openSpin] = useState(null);
  const [spinToSave, saveSpin] = useState(null);

  const sheets = (
    <>
      {openedSpin && <AreaSheet areaCode={openedSpin.dongCode} onClose={() => openSpin(null)} />}
      {spinToSave && <SaveWishSheet spin={spinToSave} onClose={() => saveSpin(null)} />}
    </>
  );
  return { openSpin, saveSpin, sheets };
}
