// Each function resolves to `{ identityToken, nonce }` for the server to check, or to null if the person backs out.
import { signInAsync, AppleAuthenticationScope } from "expo-apple-authentication";
import { AuthRequest, ResponseType, exchangeCodeAsync } from "expo-auth-session";
import { discovery } from "expo-auth-session/providers/google";
import Constants from "expo-constants";
import { Platform } from "react-native";
import { newId } from "../../storage/newId";

export async function askApple() {
  const nonce = newId();
  try {
    const { identityToken } = await signInAsync({ nonce, requestedScopes: [AppleAuthenticationScope.EMAIL] });
    return { identityToken, nonce };
  } catch (error) {
    if (error.code === "ERR_REQUEST_CANCELED") return null;
    throw new Error("Apple could not sign you in. Try again, or use your email address.");
  }
}

// Google gives a browser the identity token itself, and a phone a code to exchange for it. It returns to a phone
// through the app's own id. Either way the address is Sign-in's, so the router stays where it is.
function googleFlow() {
  if (Platform.OS === "web") {
    return { responseType: ResponseType.IdToken, usePKCE: false, redirectUri: `${location.origin}/sign-in` };
  }
  const { ios, android } = Constants.expoConfig;
  const appId = Platform.OS === "ios" ? ios.bundleIdentifier : android.package;
  return { responseType: ResponseType.Code, redirectUri: `${appId}:/sign-in` };
}

export async function askGoogle(clientId) {
  const nonce = newId();
  const request = new AuthRequest({ clientId, scopes: ["openid", "email"], extraParams: { nonce }, ...googleFlow() });
  try {
    const { type, params, error } = await request.promptAsync(discovery);
    if (type === "error" && params.error !== "access_denied") throw error;
    if (type !== "success") return null;
    if (params.id_token) return { identityToken: params.id_token, nonce };
    const { redirectUri, codeVerifier } = request;
    const exchange = { clientId, redirectUri, code: params.code, extraParams: { code_verifier: codeVerifier } };
    return { identityToken: (await exchangeCodeAsync(exchange, discovery)).idToken, nonce };
  } catch {
    throw new Error("Google could not sign you in. Try again, or use your email address.");
  }
}
