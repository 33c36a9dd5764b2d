import { useDispatch, useSelector } from "react-redux";
import { selectAccount } from "../../storage/accountSelectors";
import { planKeptAcknowledged } from "../../storage/slices/accountSlice";
import { Button, Notice } from "../ui";

export function PlanKeptNotice() {
  const dispatch = useDispatch();
  return useSelector((state) => selectAccount(state).planKept) ? (
    <Notice
      role="status"
      testID="plan-kept"
      title="Your account’s plan was kept"
      text="It had already started, so it takes the place of the answers given here. Any logs, cravings and chat from this device were added to it."
    >
      <Button small kind="plain" label="OK" testID="plan-kept-ok" onPress={() => dispatch(planKeptAcknowledged())} />
    </Notice>
  ) : null;
}
