import { CODE_LENGTH, CODE_MINUTES } from "../../constants/api";
import { Field } from "../forms";
import { Button, ErrorText, Page, PageBar } from "../ui";

export function CodeStep({ sent, control, clearError, error, sendCode, verify, changeAddress }) {
  return (
    <Page
      testID="sign-in"
      title="Check your email"
      subtitle={`${sent.again ? "A new code" : "Your code"} was sent to ${sent.to}.`}
      top={<PageBar label="Change the address" testID="change-address" onPress={changeAddress} />}
      footer={
        <>
          <ErrorText>{error}</ErrorText>
          <Button label="Sign in" testID="verify-code" onPress={verify} />
        </>
      }
    >
      <Field
        control={control}
        name="code"
        label={`${CODE_LENGTH}-digit code`}
        hint={`It works once, within ${CODE_MINUTES} minutes.`}
        testID="code-input"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onChange={() => clearError("code")}
        onSubmitEditing={verify}
      />
      <Button kind="plain" label="Send a new code" testID="resend-code" onPress={sendCode} />
    </Page>
  );
}
