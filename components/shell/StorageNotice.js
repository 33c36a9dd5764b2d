import { useDispatch, useSelector } from "react-redux";
import { useServices } from "../../context/services";
import { selectSaveFailing } from "../../storage/selectors";
import { setAsideAcknowledged } from "../../storage/slices/deviceSlice";
import { Button, Notice } from "../ui";

export function SaveFailing() {
  const { flush } = useServices();
  return useSelector(selectSaveFailing) ? (
    <Notice
      tone="ochre"
      role="alert"
      testID="save-failing"
      title="Not saved yet"
      text="This device may be out of space. Free some up and keep the app open: it keeps trying."
    >
      <Button small kind="plain" label="Try now" onPress={flush} />
    </Notice>
  ) : null;
}

/** Says when a write is failing, and when stored data had to be set aside. */
export function StorageNotice() {
  const dispatch = useDispatch();
  const setAside = useSelector((state) => state.device.setAside);
  return (
    <>
      <SaveFailing />
      {setAside ? (
        <Notice
          tone="ochre"
          testID="set-aside"
          title="Some stored data could not be read"
          text="It has been set aside, not deleted. Everything else is here."
        >
          <Button small kind="plain" label="OK" onPress={() => dispatch(setAsideAcknowledged())} />
        </Notice>
      ) : null}
    </>
  );
}
