import { Redirect } from "expo-router";
import { Tabs } from "expo-router/js-tabs";
import { useSelector } from "react-redux";
import { TABS, TabBar, TabScene } from "../../components/shell";
import { selectAwaitingPlan } from "../../storage/accountSelectors";
import { selectOnboarded } from "../../storage/selectors";

export default function TabsLayout() {
  const onboarded = useSelector(selectOnboarded);
  const midway = useSelector((state) => state.device.draft !== null);
  const awaitingPlan = useSelector(selectAwaitingPlan);
  if (awaitingPlan) return <Redirect href="/sign-in" />;
  if (!onboarded) return <Redirect href={midway ? "/questionnaire" : "/welcome"} />;
  return (
    <Tabs
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TABS.map(({ route }) => (
        <Tabs.Screen key={route} name={route} />
      ))}
    </Tabs>
  );
}
