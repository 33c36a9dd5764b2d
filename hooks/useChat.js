import { useCallback, useEffect, useMemo, useRef, useState } from "react";
import { shallowEqual, useDispatch, useSelector, useStore } from "react-redux";
import { useServices } from "../context/services";
import { daysWith, selectAccount, selectSyncProblem } from "../storage/accountSelectors";
import { retryMessage, writeToCoach } from "../storage/actions/chatActions";
import { selectNow, selectSummaries } from "../storage/selectors";
import { exchangesOf, reachBack } from "../utils/coach/thread";
import { toIso } from "../utils/time/days";

const MESSAGES_A_LOAD = 30;

const selectChatDays = (state) => daysWith(state, "chats");
const selectFilingDay = (state) => toIso(selectNow(state)).slice(0, 10);

// Chat shares its days with the logs. Picking it out once for each version of a day keeps a tap on Log cheap.
const chatByDay = new WeakMap();

function chatIn(records) {
  if (!records) return [];
  if (!chatByDay.has(records))
    chatByDay.set(
      records,
      records.filter(({ type }) => type === "ChatMessage"),
    );
  return chatByDay.get(records);
}

const sameMessages = (a, b) =>
  a.length === b.length &&
  a.every((message, index) => ["id", "editedAt", "status"].every((field) => message[field] === b[index][field]));

/** The chat records of `days`. A day stays held once it has been asked for, so the thread never blinks. */
function useChatRecords(days) {
  const { diary } = useServices();
  const holds = useRef(new Map());
  const [error, setError] = useState(null);
  useEffect(() => {
    const added = days.filter((day) => !holds.current.has(day));
    const hold = added.length > 0 && diary.hold(added);
    for (const day of added) holds.current.set(day, hold);
    if (hold) hold.ready.catch(setError);
  }, [diary, days]);
  useEffect(() => {
    const held = holds.current;
    return () => {
      for (const hold of new Set(held.values())) hold.release();
      held.clear();
    };
  }, []);
  const records = useSelector((state) => days.flatMap((day) => chatIn(state.diary.days[day])), sameMessages);
  if (error) throw error;
  return records;
}

export function useChat() {
  const { sync } = useServices();
  const store = useStore();
  const dispatch = useDispatch();
  const chatDays = useSelector(selectChatDays, shallowEqual);
  const filingDay = useSelector(selectFilingDay);
  const holdUp = useSelector((state) => (selectAccount(state).expired ? "expired" : selectSyncProblem(state)));

  const reach = (days) => reachBack(days, selectSummaries(store.getState()), MESSAGES_A_LOAD);
  const [from, setFrom] = useState(() => reach(chatDays) ?? filingDay);
  const earlierDays = chatDays.filter((day) => day < from);
  const days = useMemo(
    () => [...new Set([...chatDays.filter((day) => day >= from), filingDay])],
    [chatDays, from, filingDay],
  );
  const records = useChatRecords(days);

  const queue = useCallback(
    (action) => {
      dispatch(action);
      sync.now();
    },
    [dispatch, sync],
  );

  return {
    exchanges: useMemo(() => exchangesOf(records), [records]),
    isNew: chatDays.length === 0 && records.length === 0,
    holdUp,
    showEarlier: earlierDays.length > 0 ? () => setFrom(reach(earlierDays)) : null,
    send: (text) => queue(writeToCoach(text)),
    retry: useCallback((message) => queue(retryMessage(message)), [queue]),
  };
}
