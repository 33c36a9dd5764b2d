import { View } from "react-native";
import { themed } from "../../context/theme";
import { corner, space } from "../../src/design";
import { Text } from "./Text";

/** `tone` is "sage" for something done or "ochre" for something that wants attention. */
export function Card({ tone, style, ...rest }) {
  const styles = useStyles();
  return <View style={[styles.card, styles[tone], style]} {...rest} />;
}

/** A short message in a card. Its children are buttons, which share a row while they fit. */
export function Notice({ title, text, children, ...rest }) {
  const styles = useStyles();
  return (
    <Card {...rest}>
      {title ? <Text variant="strong">{title}</Text> : null}
      {text ? <Text tone={title ? "muted" : "ink"}>{text}</Text> : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </Card>
  );
}

const useStyles = themed((colors) => ({
  card: { backgroundColor: colors.card, borderRadius: corner.card, padding: space.lg, gap: space.xs },
  sage: { backgroundColor: colors.sageWash },
  ochre: { backgroundColor: colors.ochreWash },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: space.sm, marginTop: space.sm },
}));
