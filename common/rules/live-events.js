/** Socket.IO event names. They say that something changed; REST stays the source of truth. */
export const LIVE = {
  offerOpened: "offer.opened",
  offerClosed: "offer.closed",
  jobChanged: "job.changed",
  truckMoved: "truck.moved",
  operatorChanged: "operator.changed",
  quoteChanged: "quote.changed",
  payChanged: "pay.changed",
  supportChanged: "support.changed",
  supportCallChanged: "support-call.changed",
};

export const POLL_MILLIS = 5000;
