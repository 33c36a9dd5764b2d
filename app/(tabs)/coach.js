import { useSelector } from "react-redux";
import { Chat } from "../../components/coach";
import { Locked } from "../../components/shell";
import { selectUnlocked } from "../../storage/selectors";

export default function CoachScreen() {
  if (useSelector(selectUnlocked)) return <Chat />;
  return <Locked title="Coach" subtitle="With the full plan, a coach that knows your figures answers at any hour." />;
}
