import { Redirect } from "expo-router";
import { EntrySheet } from "../components/entry";
import { useEntryRoute } from "../hooks/useEntry";

export default function EntryScreen() {
  const { today, day, log, ready, missing } = useEntryRoute();
  if (missing) return <Redirect href={{ pathname: "/day-log", params: { day } }} />;
  return ready ? <EntrySheet today={today} day={day} log={log} /> : null;
}
