import { groupBy } from 'es-toolkit/array';
import { G, Path } from 'react-native-svg';
import { CLAIM_OPACITIES } from '../../constants/theme.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { joinAreaPaths } from '../../domain/areas/areaPaths.js';
import { getShadeStep } from '../../domain/claims.js';

/**
 * Draws `areaCodes` inside an Svg, grouped by shade step of `claims`. `palette` replaces the
 * theme's `{ unclaimed, claimed, stroke }` colours.
 */
export function ClaimPaths({ areaCodes, claims, strokeWidth, palette = {} }) {
  const { colors } = useTheme();
  const { unclaimed = colors.tint, claimed = colors.claimed, stroke = colors.surface } = palette;
  const codesByStep = groupBy(areaCodes, (areaCode) => getShadeStep(claims.get(areaCode)));

  // A shade lies over the unclaimed colour, or in the dark theme one visit would look like none.
  return CLAIM_OPACITIES.map((opacity, step) => {
    const path = joinAreaPaths(codesByStep[step] ?? []);
    return (
      <G
        key={step}
        fillRule="evenodd"
        stroke={stroke}
        strokeWidth={strokeWidth}
        strokeLinejoin="round"
      >
        <Path d={path} fill={unclaimed} />
        {step > 0 && <Path d={path} fill={claimed} fillOpacity={opacity} />}
      </G>
    );
  });
}
