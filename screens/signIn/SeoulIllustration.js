import { once } from 'es-toolkit/function';
import { ON_PRIMARY_PALETTE, TerritoryMap } from '../../components/areas/TerritoryMap.js';
import { listDongCodes } from '../../domain/areas/areaCatalog.js';

// Yongsan, Seongdong, Gwangjin, Seodaemun, Mapo, Yeongdeungpo and Songpa.
const SHADED_DISTRICT_CODES = ['11170', '11200', '11215', '11410', '11440', '11560', '11710'];
const VISIT_COUNT_PATTERN = [1, 5, 2, 0, 5, 1, 2, 0];

const getDecorativeClaims = once(() => {
  const dongCodes = SHADED_DISTRICT_CODES.flatMap((code) => listDongCodes(code));
  return new Map(
    dongCodes.map((code, index) => [
      code,
      { visitCount: VISIT_COUNT_PATTERN[index % VISIT_COUNT_PATTERN.length] },
    ]),
  );
});

export function SeoulIllustration({ width, height }) {
  return (
    <TerritoryMap
      layer="seoul"
      claims={getDecorativeClaims()}
      palette={ON_PRIMARY_PALETTE}
      width={width}
      height={height}
    />
  );
}
