import { currentEta, formatEtaMiddle } from "./eta.js";
import { smsName } from "./sms-text.js";

// What an operator texts to a customer. Each fits one SMS, and says who is writing, since the number is
// new to the customer. None uses & + or %, which some Android composers decode a second time.

const STEP_NEWS = {
  accepted: "I have your job and will set off shortly.",
  enRoute: "I'm on my way. Please wait somewhere safe.",
  arrived: "I've arrived at your vehicle.",
  loaded: "Your vehicle is loaded and on its way.",
};
const TIMED_NEWS = {
  accepted: (time) => `I have your job. I'll be with you ${time}.`,
  enRoute: (time) => `I'm on my way. I'll be with you ${time}. Wait somewhere safe.`,
  loaded: (time) => `Your vehicle is loaded and should arrive ${time}.`,
};
const ENDED_NEWS = "I still have your vehicle. Please call me.";
const NO_ANSWER_NEWS = "I tried to call you. Please call me back.";

export const QUICK_MESSAGES = {
  cannotFind: { label: "Can't find you", news: "I can't find you. Please call me or text where you are." },
  whereExactly: {
    label: "Where exactly are you?",
    news: "Where exactly are you? Please text a road name or landmark.",
  },
  barrier: {
    label: "Please wait behind the barrier",
    news: "Please wait behind the barrier, well away from traffic.",
  },
  keys: { label: "Have your keys ready", news: "Please have your keys ready." },
  code: { label: "Have your handover code ready", news: "Please have your handover code ready." },
};

function signed(news, { job, operator }) {
  const name = smsName(operator.name);
  const sender = name ? `${name}, your recovery driver` : "your recovery driver";
  return `Hi, it's ${sender}. ${news} Truck ${operator.truckPlate}, job ${job.reference}.`;
}

function arrivalTime({ job, now }) {
  const eta = now && currentEta(job.eta, now);
  return eta && formatEtaMiddle(eta);
}

/** `parties` is `{ job, operator, now }`, here and below. */
export function stepText(parties) {
  const { status } = parties.job;
  const time = arrivalTime(parties);
  return signed((time && TIMED_NEWS[status]?.(time)) || (STEP_NEWS[status] ?? ENDED_NEWS), parties);
}

export function newTimeText(parties) {
  const time = arrivalTime(parties);
  const arrival = parties.job.status === "loaded" ? "Your vehicle should arrive" : "I'll be with you";
  return signed(`Sorry, I'm running late.${time ? ` ${arrival} ${time}.` : ""}`, parties);
}

export function noAnswerText(parties) {
  return signed(NO_ANSWER_NEWS, parties);
}

export function quickText(kind, parties) {
  return signed(QUICK_MESSAGES[kind].news, parties);
}
