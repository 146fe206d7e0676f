const EVENTS = ["online", "offline"];

export function onNetworkHint(listener) {
  const hint = () => listener();
  for (const event of EVENTS) window.addEventListener(event, hint);
  return () => EVENTS.forEach((event) => window.removeEventListener(event, hint));
}
