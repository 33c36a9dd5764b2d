import { useEffect, useState } from "react";
import { useController } from "react-hook-form";
import { View } from "react-native";
import { ThemeProvider, useTheme } from "react-native-paper";
import { Dropdown } from "react-native-paper-dropdown";
import { themed } from "../../context/theme";
import { corner, space } from "../../src/design";
import { Glyph, Text, Touch } from "../ui";

// The library's own face is a read-only text input, which a screen reader offers for typing.
function Face({ label, selectedLabel }) {
  const styles = useStyles();
  return (
    <View accessible aria-label={`${label}: ${selectedLabel}`} role="img" style={styles.face}>
      <Text style={styles.value}>{selectedLabel}</Text>
      <Glyph name="down" size={18} tone="muted" />
    </View>
  );
}

const Anchor = (props) => <Touch {...props} style={{ borderRadius: corner.control }} />;

function Option({ option, value, onSelect, toggleMenu }) {
  const styles = useStyles();
  const chosen = option.value === value;
  return (
    <Touch
      testID={`option-${option.value}`}
      aria-label={chosen ? `${option.label}, chosen` : option.label}
      style={styles.option}
      onPress={() => {
        onSelect(option.value);
        toggleMenu();
      }}
    >
      <Text style={styles.value}>{option.label}</Text>
      {chosen ? <Glyph name="check" size={18} /> : null}
    </Touch>
  );
}

/** A dropdown of `{ value, label }` options, bound to a react-hook-form field. Values are strings. Not for sheets. */
export function Select({ control, name, label, options, testID }) {
  const styles = useStyles();
  const { field } = useController({ control, name });
  // Paper's menu fades out on mounting and on closing, and stays shut if it is opened during a fade. So: no fades.
  const theme = useTheme();
  // In a browser that first fade also ends by taking the focus, which an inert part cannot be given.
  const [mounting, setMounting] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setMounting(false));
    return () => clearTimeout(timer);
  }, []);
  return (
    <View inert={mounting} style={styles.field}>
      <Text variant="label" tone="muted">
        {label}
      </Text>
      <ThemeProvider theme={{ ...theme, animation: { scale: 0 } }}>
        <Dropdown
          hideMenuHeader
          // The app draws edge to edge, so the place measured on Android already counts the status bar.
          statusBarHeight={0}
          label={label}
          options={options}
          value={field.value}
          onSelect={field.onChange}
          testID={testID}
          Touchable={Anchor}
          CustomDropdownInput={Face}
          CustomDropdownItem={Option}
          menuContentStyle={styles.menu}
        />
      </ThemeProvider>
    </View>
  );
}

const useStyles = themed((colors) => ({
  field: { gap: space.xs + 2 },
  face: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: 56,
    paddingHorizontal: space.lg,
    borderRadius: corner.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  value: { flex: 1, fontSize: 17 },
  menu: { borderRadius: corner.control, backgroundColor: colors.card, borderWidth: 1, borderColor: colors.hairline },
  option: { flexDirection: "row", alignItems: "center", paddingHorizontal: space.lg },
}));
