import { memo } from "react";
import Svg, { Circle, G, Line, Path, Text } from "react-native-svg";
import { useTranslation } from "../../state/app/languageStore";
import { COLORS, FONTS } from "../../theme/tokens";

const TICKS = Array.from({ length: 72 }, (_, index) => index * 5);
const CARDINALS = ["n", "e", "s", "w"];

function CompassRose({ size }) {
  const { t } = useTranslation();
  return (
    <Svg width={size} height={size} viewBox="-100 -100 200 200">
      <Circle r={99} fill={COLORS.white} stroke={COLORS.divider} />
      {TICKS.map((angle) => (
        <Line
          key={angle}
          y1={-95}
          y2={angle % 30 === 0 ? -84 : -90}
          stroke={angle % 30 === 0 ? COLORS.ink : COLORS.outline}
          strokeWidth={1.5}
          strokeLinecap="round"
          transform={`rotate(${angle})`}
        />
      ))}
      {CARDINALS.map((point, index) => (
        <G key={point} transform={`rotate(${index * 90})`}>
          <Text
            y={-66}
            textAnchor="middle"
            fontSize={15}
            fontFamily={FONTS.bold}
            fill={index === 0 ? COLORS.danger : COLORS.ink}
          >
            {t(`gps.points.${point}`)}
          </Text>
          <Path d="M0 -60L6 -49H-6Z" fill={index === 0 ? COLORS.dangerBright : COLORS.outline} />
        </G>
      ))}
    </Svg>
  );
}

export default memo(CompassRose);
