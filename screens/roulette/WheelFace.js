import { memo } from 'react';
import Svg, { G, Path, Text as SvgText } from 'react-native-svg';
import { TYPOGRAPHY, WHEEL_COLORS } from '../../constants/theme.js';
import { useLanguage } from '../../contexts/LanguageContext.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { formatAreaName } from '../../domain/areas/areaLabels.js';
import { SEGMENT_COUNT, SEGMENT_DEGREES } from '../../domain/rouletteWheel.js';

// Lengths are in viewBox units, with the origin at the wheel's centre.
const RIM_RADIUS = 160;
const SEGMENT_RADIUS = 150;
const LABEL_END_RADIUS = 137;
const MAX_LABEL_WIDTH = 102;
const LABEL_METRICS = {
  en: { maxFontSize: 13, letterWidthEm: 0.62 },
  ko: { maxFontSize: 18, letterWidthEm: 0.95 },
};

const VIEW_BOX = `${-RIM_RADIUS} ${-RIM_RADIUS} ${2 * RIM_RADIUS} ${2 * RIM_RADIUS}`;
const EDGE_X = SEGMENT_RADIUS * Math.cos(Math.PI / SEGMENT_COUNT);
const EDGE_Y = SEGMENT_RADIUS * Math.sin(Math.PI / SEGMENT_COUNT);
/** A segment that points right; a quarter turn counterclockwise points it up. */
const SEGMENT_PATH = `M0 0L${EDGE_X} ${-EDGE_Y}A${SEGMENT_RADIUS} ${SEGMENT_RADIUS} 0 0 1 ${EDGE_X} ${EDGE_Y}Z`;

function Segment({ dongCode, index }) {
  const { colors } = useTheme();
  const language = useLanguage();
  const { fill, text } = WHEEL_COLORS[index % WHEEL_COLORS.length];
  const name = formatAreaName(dongCode, language);
  const { maxFontSize, letterWidthEm } = LABEL_METRICS[language];
  const fontSize = Math.min(maxFontSize, MAX_LABEL_WIDTH / (name.length * letterWidthEm));

  return (
    <G transform={`rotate(${index * SEGMENT_DEGREES - 90})`}>
      <Path d={SEGMENT_PATH} fill={fill} stroke={colors.surface} strokeWidth={2} />
      <SvgText
        x={LABEL_END_RADIUS}
        y={fontSize / 3}
        textAnchor="end"
        fontFamily={TYPOGRAPHY.section.fontFamily}
        fontSize={fontSize}
        fill={text}
      >
        {name}
      </SvgText>
    </G>
  );
}

/** The labelled segments of the wheel, at rotation 0. It fills its parent. */
export const WheelFace = memo(function WheelFace({ dongCodes }) {
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox={VIEW_BOX}>
      {dongCodes.map((dongCode, index) => (
        <Segment key={index} dongCode={dongCode} index={index} />
      ))}
    </Svg>
  );
});
