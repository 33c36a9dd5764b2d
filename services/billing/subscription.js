import { selectAwaitingPlan } from "../../storage/accountSelectors";
import { readTheClock, startPlan } from "../../storage/actions/planActions";
import { saveRecords } from "../../storage/actions/saveRecords";
import { selectEntitlement, selectProfile, selectTimeline, selectToday } from "../../storage/selectors";
import { lockedAbsence } from "../../utils/plan/absences";
import { isEntitled } from "../../utils/records/entitlement";
import { toIso } from "../../utils/time/days";

const storeEntitlement = (answer) => (dispatch, getState) => {
  const known = selectEntitlement(getState());
  if (!answer || ["active", "productId", "expiresAt"].every((field) => answer[field] === known?.[field])) return;
  const { active, productId, expiresAt } = answer;
  const id = known?.id ?? "entitlement";
  dispatch(saveRecords([{ type: "Entitlement", id, active, productId, expiresAt, checkedAt: toIso(Date.now()) }]));
};

/** Asks Billing, then starts the plan or accounts for the days that were locked. Resolves to whether access is open. */
const unlockWith = (ask) => async (dispatch, getState) => {
  // The account may turn out to have a plan, and a second one would replace it.
  if (selectAwaitingPlan(getState())) throw new Error("Your account is still being fetched.");
  const before = selectEntitlement(getState());
  const answer = await ask();
  dispatch(readTheClock());
  dispatch(storeEntitlement(answer));
  if (!isEntitled(answer, Date.now())) return false;

  const timeline = selectTimeline(getState());
  if (!timeline && selectProfile(getState())) dispatch(startPlan());
  const wasLocked = timeline && before && !isEntitled(before, Date.now());
  const absence = wasLocked && lockedAbsence(timeline.plan, before, selectToday(getState()));
  if (absence) dispatch(saveRecords([absence]));
  return true;
};

export const purchase = (billing, productId) => unlockWith(() => billing.purchase(productId));

export const restorePurchase = (billing) => unlockWith(() => billing.restore());

export const endSubscription = (billing) => async (dispatch) => dispatch(storeEntitlement(await billing.expire()));

/** When Billing cannot be reached, the stored entitlement holds until it expires. */
export const refreshEntitlement = (billing) => async (dispatch) =>
  dispatch(storeEntitlement(await billing.getEntitlement().catch(() => null)));
