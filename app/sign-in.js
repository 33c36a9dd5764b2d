import { maybeCompleteAuthSession } from "expo-web-browser";
import { Waiting } from "../components/ui";
import { CodeStep, EmailStep, JoiningStep, OtherAccountStep } from "../components/signIn";
import { useSignIn } from "../hooks/useSignIn";

// In a browser, Google's window returns to this address and hands its answer to the one that opened it.
maybeCompleteAuthSession();

const STEPS = { email: EmailStep, code: CodeStep, otherAccount: OtherAccountStep, joining: JoiningStep };

export default function SignInScreen() {
  const signIn = useSignIn();
  const Step = STEPS[signIn.step];
  return (
    <>
      <Step {...signIn} />
      <Waiting label={signIn.waiting} />
    </>
  );
}
