import { useSelector } from "react-redux";
import { selectPreview, selectProfile } from "../storage/selectors";
import { scoreAnswers } from "../utils/plan/score";

export function useResults() {
  const profile = useSelector(selectProfile);
  const timeline = useSelector(selectPreview);
  return { timeline, ...scoreAnswers(profile) };
}
