/** The service's time, moved by `offsetMillis`, as it is stored. */
export function isoNow(context, offsetMillis = 0) {
  return new Date(context.now() + offsetMillis).toISOString();
}
