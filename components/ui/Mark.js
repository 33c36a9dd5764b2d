import Svg, { Circle, Path } from "react-native-svg";
import { useColors } from "../../context/theme";

/** The app's sign: stairs going down to a zero. */
export function Mark({ size }) {
  const colors = useColors();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Path
        d="M8 14h22v22h22v22"
        fill="none"
        stroke={colors.ink}
        strokeWidth={9}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={77} cy={72} r={14} fill="none" stroke={colors.sage} strokeWidth={9} />
    </Svg>
  );
}
