// Stands where the phone's native networking would, between the app and the real backend.
import axios from "axios";

import { power } from "./power";

const sendOverHttp = axios.getAdapter("http");
const cutters = new Set();
const interceptors = [];

export const network = {
  hasBackend: false,
  hasSignal: true,
  hasSocket: true,
  /** Every request that the app has tried: `{ method, path, params, headers, body, status }`. */
  requests: [],
  sockets: new Set(),
};

export const isReachable = () => network.hasBackend && network.hasSignal && power.isOn;
export const isAwaitingReply = () => cutters.size > 0;

async function adapter(config) {
  const request = {
    method: config.method.toUpperCase(),
    path: config.url.replace(/^\w+:\/\/[^/]+/, ""),
    params: config.params,
    headers: config.headers.toJSON(),
    body: typeof config.data === "string" ? JSON.parse(config.data) : config.data,
  };
  network.requests.push(request);
  if (!isReachable()) throw new Error("Network Error");

  const route = `${request.method} ${request.path}`;
  const interceptor = interceptors.find(({ pattern, times }) => times > 0 && pattern.test(route));
  if (interceptor) interceptor.times -= 1;
  const send = () => sendOverHttp({ ...config, proxy: false });
  const reply = await new Promise((resolve, reject) => {
    cutters.add(reject);
    Promise.resolve()
      .then(() => (interceptor ? interceptor.handle(send, request) : send()))
      .then(resolve, reject)
      .finally(() => cutters.delete(reject));
  });
  request.status = reply.status;
  return reply;
}

export function installNetwork() {
  axios.defaults.adapter = adapter;
}

/** As an error, since a socket that merely closes while it dials is waited on for 20 seconds. */
function closeSockets() {
  for (const socket of network.sockets) socket.onError("No signal").close();
}

/** Requests on their way still reach the server, but their replies never come back. */
export function cutConnections() {
  for (const cut of cutters) cut(new Error("Network Error"));
  cutters.clear();
  closeSockets();
}

/** With `false`, leaves the app to its polls. */
export function allowSocket(hasSocket) {
  network.hasSocket = hasSocket;
  if (!hasSocket) closeSockets();
}

/**
 * Hands `handle(send, request)` the next `times` requests whose "METHOD /path" matches. It returns the reply, or
 * throws for none. Returns the function that stops.
 */
export function intercept(pattern, handle, times = Infinity) {
  const interceptor = { pattern, handle, times };
  interceptors.unshift(interceptor);
  return () => void (interceptor.times = 0);
}

export function dropRequest() {
  throw new Error("Network Error");
}

export async function loseReply(send) {
  await send();
  dropRequest();
}

export function answerWith(status, code, message = "Refused.", headers = {}) {
  return () => ({ status, headers, data: { error: { code, message } } });
}

/** Holds back one matching reply. `answered` resolves once the server has given it. */
export function holdReply(pattern) {
  const hold = {};
  const released = new Promise((resolve) => (hold.release = resolve));
  hold.answered = new Promise((resolve) => {
    const holdBack = async (send) => {
      const reply = await send();
      resolve();
      return released.then(() => reply);
    };
    intercept(pattern, holdBack, 1);
  });
  return hold;
}

export function requestsTo(pattern) {
  return network.requests.filter(({ method, path }) => pattern.test(`${method} ${path}`));
}

export function resetNetwork() {
  Object.assign(network, { hasSignal: true, hasSocket: true, requests: [] });
  interceptors.length = 0;
  network.sockets.clear();
}
