import { act, fireEvent } from "@testing-library/react-native";
import { openApp, pass, screen, see, tap, type } from "../../test/renderApp";
import { subscriberRecords } from "../../test/samples";

const FINGER = { nativeEvent: { pageX: 200, pageY: 700 } };

async function touch(testID, afterMs) {
  await pass(afterMs);
  await act(async () => fireEvent.press(see(testID), FINGER));
}

test("a double tap on Next does not skip the risky hours, and a later tap does", async () => {
  await openApp();
  for (const id of ["welcome-start", "product-gum", "question-next"]) await tap(id);
  await type("amount-input", "10");
  for (const id of ["question-next", "wake-5", "question-next", "ill-no"]) await tap(id);
  await touch("question-next", 1000);
  await touch("question-next", 100);
  expect(screen.queryByTestId("hour-18")).not.toBeNull();
  await touch("question-next", 400);
  expect(screen.queryByTestId("cost-input")).not.toBeNull();
});

test("a double tap does not fall through to Log, and quick taps on Log itself all count", async () => {
  await openApp({ records: subscriberRecords() });
  await tap("panic-button");
  await touch("panic-close", 1000);
  await touch("log-button", 100);
  expect(see("ring-value")).toHaveTextContent("0/20");
  await touch("log-button", 1000);
  await touch("log-button", 100);
  expect(see("ring-value")).toHaveTextContent("2/20");
});
