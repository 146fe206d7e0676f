/** The token of the customer's link, or undefined on any other page. */
export function trackingToken() {
  return /^\/track\/([\w-]+)/.exec(location.pathname)?.[1] ?? history.state?.trackingToken;
}

/** Google's map script sends Google the page's address. History keeps the token across a reload. */
export function hideTrackingToken() {
  const token = trackingToken();
  if (token) history.replaceState({ trackingToken: token }, "", "/track/");
}
