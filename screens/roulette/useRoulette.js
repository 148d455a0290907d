import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useLanguage } from '../../contexts/LanguageContext.js';
import { useAccount } from '../../contexts/SessionContext.js';
import { formatAreaLabel } from '../../domain/areas/areaLabels.js';
import { buildSpinFields, drawDongCode } from '../../domain/roulette.js';
import {
  planWheelStop,
  sampleWheelDongCodes,
  SPIN_DURATION_MS,
} from '../../domain/rouletteWheel.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useHaptics } from '../../hooks/useHaptics.js';
import { useRecord } from '../../hooks/useRecords.js';
import { useSpinHistory } from './useSpinHistory.js';

const SPIN_TIMING = { duration: SPIN_DURATION_MS, easing: Easing.out(Easing.cubic) };
const DEFAULT_TURN_COUNT = 4;
const getRandomNumber = () => Math.random();

/**
 * Resolves with whether `rotation` reached `degrees`; leaving the screen cancels the animation.
 * Under the reduced-motion setting, Reanimated jumps straight to the end.
 */
function animateRotation(rotation, degrees) {
  return new Promise((resolve) => {
    rotation.set(
      withTiming(degrees, SPIN_TIMING, (isFinished) => scheduleOnRN(resolve, isFinished)),
    );
  });
}

/** Returns the state and actions of the roulette. `result` is the spin that the wheel points at. */
export function useRoulette() {
  const { userId, createRecord } = useAccount();
  const language = useLanguage();
  const { playSuccess } = useHaptics();
  const [previousSpin] = useSpinHistory();
  const rotation = useSharedValue(0);
  const [regionCode, setRegionCode] = useState(null);
  const [dongCodes, setDongCodes] = useState(() => sampleWheelDongCodes({ getRandomNumber }));
  const [resultId, setResultId] = useState(null);
  const result = useRecord('spins', resultId);

  function selectRegion(code) {
    if (code !== regionCode) {
      setRegionCode(code);
      setDongCodes(sampleWheelDongCodes({ regionCode: code, getRandomNumber }));
      setResultId(null);
    }
  }

  const [spinWheel, isSpinning] = useAsyncAction(async (turnCount = DEFAULT_TURN_COUNT) => {
    const draw = { regionCode, getRandomNumber };
    const dongCode = drawDongCode({ ...draw, previousDongCode: previousSpin?.dongCode });
    const stop = planWheelStop({ ...draw, dongCode, turnCount, startRotation: rotation.get() });
    setDongCodes(stop.dongCodes);
    setResultId(null);

    // Saving after the animation keeps the history from revealing the result early.
    if (await animateRotation(rotation, stop.rotation)) {
      const fields = buildSpinFields({ dongCode, userId, previousSpin, nowMs: Date.now() });
      setResultId((await createRecord('spins', fields)).id);
      playSuccess();
      AccessibilityInfo.announceForAccessibility(formatAreaLabel(dongCode, language));
    }
  });

  return {
    regionCode,
    dongCodes,
    rotation,
    result,
    previousSpin,
    isSpinning,
    selectRegion,
    spinWheel,
  };
}
