import { View } from "react-native";
import { Provider } from "react-redux";
import { ServicesContext } from "../../context/services";
import { themed } from "../../context/theme";
import { useLaunch } from "../../hooks/useLaunch";
import { Mark } from "../ui";

/** Shows the app's sign until stored data has loaded. */
export function Launch({ children }) {
  const styles = useStyles();
  const services = useLaunch();
  if (!services) {
    return (
      <View testID="launching" style={styles.screen}>
        <Mark size={96} />
      </View>
    );
  }
  return (
    <ServicesContext value={services}>
      <Provider store={services.store}>{children}</Provider>
    </ServicesContext>
  );
}

const useStyles = themed((colors) => ({
  screen: { flex: 1, alignItems: "center", justifyContent: "center", backgroundColor: colors.page },
}));
