export const APP_SCHEME = "eventorganizer";
/** Where a sign-in ends: after the app's scheme on a phone, after the origin on the web. */
export const SIGNED_IN_PATH = "signed-in";

const STATE_SEPARATOR = "~";

/** Providers return to the backend, so `state` also carries the address to hand on to. */
export function signInState(random: string, returnAddress: string): string {
  return `${random}${STATE_SEPARATOR}${returnAddress}`;
}

export function returnAddressOf(state: string): string {
  return state.slice(state.indexOf(STATE_SEPARATOR) + 1);
}
