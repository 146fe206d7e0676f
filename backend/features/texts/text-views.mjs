/** Never the words: the booking text holds the handover code and the tracking link. */
export function operatorMessageView({ id, kind, status, reason, createdAt, sentAt }) {
  return { id, kind, status, reason, createdAt, sentAt };
}

export function dispatchMessageView(message) {
  return {
    ...operatorMessageView(message),
    to: message.toPhone,
    text: message.text,
    dismissedAt: message.dismissedAt,
  };
}
