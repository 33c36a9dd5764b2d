import { memo } from "react";
import Svg, { Path } from "react-native-svg";
import { useColors } from "../../context/theme";

const RING = "M12 3.5a8.5 8.5 0 1 0 0 17a8.5 8.5 0 0 0 0-17";

// Line icons on a 24-point grid. An icon font would add 1.3 MB to the start.
const PATHS = {
  today: `${RING}M12 7.5V12l3 2`,
  staircase: "M3 5h5v4.7h4.5v4.6H17V19h4",
  coach: "M6.5 4.5h11a3 3 0 0 1 3 3v6a3 3 0 0 1-3 3H11L6.5 20v-3.5a3 3 0 0 1-3-3v-6a3 3 0 0 1 3-3",
  progress:
    "M8 3.5h8M9 3.5V6L6.5 8.5a2 2 0 0 0-.5 1.3v8.2a2.5 2.5 0 0 0 2.5 2.5h7A2.5 2.5 0 0 0 18 18V9.8a2 2 0 0 0-.5-1.3L15 6V3.5M6 14h12",
  settings:
    "M4 7.5h9M18 7.5h2M4 16.5h2M11 16.5h9M15.5 5a2.5 2.5 0 1 0 0 5a2.5 2.5 0 0 0 0-5M8.5 14a2.5 2.5 0 1 0 0 5a2.5 2.5 0 0 0 0-5",
  left: "M14.5 5.5L8 12l6.5 6.5",
  right: "M9.5 5.5L16 12l-6.5 6.5",
  down: "M5.5 9L12 15.5L18.5 9",
  close: "M6 6l12 12M18 6L6 18",
  check: "M5 12.5l4.5 4.5L19 7.5",
  plus: "M12 5v14M5 12h14",
  wave: "M3 9.5c3-4 6-4 9 0s6 4 9 0M3 15.5c3-4 6-4 9 0s6 4 9 0",
  list: "M9 7h11M9 12h11M9 17h11M4.5 7h.01M4.5 12h.01M4.5 17h.01",
  lock: "M7.5 10.5h9a2 2 0 0 1 2 2v5.5a2 2 0 0 1-2 2h-9a2 2 0 0 1-2-2v-5.5a2 2 0 0 1 2-2M8.5 10.5V8a3.5 3.5 0 0 1 7 0v2.5",
  flag: "M6 21V4M6 5h12l-3 4l3 4H6",
  info: `${RING}M12 11v5M12 8h.01`,
  send: "M12 19V5M6 11l6-6l6 6",
};

export const Glyph = memo(function Glyph({ name, size = 22, tone = "ink" }) {
  const colors = useColors();
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden style={styles.glyph}>
      <Path
        d={PATHS[name]}
        fill="none"
        stroke={colors[tone]}
        strokeWidth={1.8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
});

const styles = { glyph: { flexShrink: 0 } };
