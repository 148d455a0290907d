import { groupBy } from 'es-toolkit/array';
import { Path } from 'react-native-svg';
import { CLAIM_OPACITIES } from '../../constants/theme.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { joinAreaPaths } from '../../domain/areas/areaPaths.js';
import { getShadeStep } from '../../domain/claims.js';

/**
 * Draws `areaCodes` inside an Svg, as one path per shade step of `claims`. `palette` replaces the
 * theme's `{ unclaimed, claimed, stroke }` colours.
 */
export function ClaimPaths({ areaCodes, claims, strokeWidth, palette = {} }) {
  const { colors } = useTheme();
  const { unclaimed = colors.tint, claimed = colors.claimed, stroke = colors.surface } = palette;
  const codesByStep = groupBy(areaCodes, (areaCode) => getShadeStep(claims.get(areaCode)));

  return CLAIM_OPACITIES.map((opacity, step) => (
    <Path
      key={step}
      d={joinAreaPaths(codesByStep[step] ?? [])}
      fill={step === 0 ? unclaimed : claimed}
      fillOpacity={step === 0 ? 1 : opacity}
      fillRule="evenodd"
      stroke={stroke}
      strokeWidth={strokeWidth}
      strokeLinejoin="round"
    />
  ));
}
