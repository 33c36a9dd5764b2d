import { Redirect } from "expo-router";
import { useSelector } from "react-redux";
import { StepSheet } from "../../components/step";
import { selectUnlocked } from "../../storage/selectors";

export default function StepScreen() {
  return useSelector(selectUnlocked) ? <StepSheet /> : <Redirect href="/paywall" />;
}
