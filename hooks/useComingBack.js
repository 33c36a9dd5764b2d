import { useMemo } from "react";
import { useDispatch, useSelector } from "react-redux";
import { saveRecords } from "../storage/actions/saveRecords";
import { selectRecords, selectSummaries, selectTimeline, selectToday } from "../storage/selectors";
import { answerAbsences, answerOffer, resumeOffer, unansweredRows } from "../utils/plan/absences";
import { buildLedger } from "../utils/plan/ledger";

function covers(summaries, others, today) {
  for (const day in others) if (day < today && summaries[day] !== others[day]) return false;
  return true;
}

/** The days to ask about and, once there are none, any step to go back to. A tap of Log changes neither. */
export function useComingBack() {
  const dispatch = useDispatch();
  const today = useSelector(selectToday);
  const records = useSelector(selectRecords);
  const timeline = useSelector(selectTimeline);
  const past = useSelector(selectSummaries, (a, b) => a === b || (covers(a, b, today) && covers(b, a, today)));
  const rows = useMemo(() => unansweredRows(buildLedger(records, past, today)), [records, past, today]);
  const offer = useMemo(() => timeline && resumeOffer(timeline, records), [timeline, records]);
  return {
    today,
    timeline,
    days: rows.map((row) => row.day),
    offer,
    answer: (answer) => dispatch(saveRecords(answerAbsences(rows, answer))),
    resume: () => dispatch(saveRecords(answerOffer(offer.absences, timeline.day))),
    carryOn: () => dispatch(saveRecords(answerOffer(offer.absences, null))),
  };
}
