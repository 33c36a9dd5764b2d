import { useSignInPrompt } from "../../hooks/useSignInPrompt";

/** It follows the address, so it stands beside the routes rather than redraw them on each move. */
export function SignInPrompt() {
  useSignInPrompt();
  return null;
}
