import { setImmediate as nextTurn } from "node:timers/promises";

import fastq from "fastq";

const ROOMS_TOLD_AT_ONCE = 500;
const ROOMS_PER_TURN = 100;

export const STAFF_ROOM = "staff";
export const operatorRoom = (id) => `operator:${id}`;
export const customerRoom = (jobId) => `customer:${jobId}`;
export const sessionRoom = (tokenHash) => `session:${tokenHash}`;

/** What can be done to this process's sockets. */
function localActions(io, log) {
  // Writing to thousands of sockets at once would hold up every request, so a large crowd is told in parts.
  async function tellInParts({ rooms, event, payload }) {
    const size = rooms.length <= ROOMS_TOLD_AT_ONCE ? ROOMS_TOLD_AT_ONCE : ROOMS_PER_TURN;
    for (let from = 0; from < rooms.length; from += size) {
      if (from > 0) await nextTurn();
      io.local.to(rooms.slice(from, from + size)).emit(event, payload);
    }
  }
  // One crowd at a time, so that an offer's closing can't overtake its opening.
  const crowds = fastq.promise(tellInParts, 1);
  return {
    tellCrowd: (order) => crowds.push(order).catch((err) => log.error({ err }, "Couldn't send a live event")),
    tell: ({ rooms, event, payload }) => io.local.to(rooms).emit(event, payload),
    tellAll: ({ event, payload }) => io.local.emit(event, payload),
    close: ({ rooms }) => io.local.in(rooms).disconnectSockets(true),
  };
}

/** `context.live`. This process's sockets hear at once, and `relay`, if there is one, tells the others. */
export function liveChannels(io, { relay, log }) {
  const actions = localActions(io, log);
  const carryOut = (order) => actions[order.action](order);
  const passOn = relay?.join(io, carryOut);
  function give(action, rooms, event, payload) {
    // Socket.IO takes an empty list of rooms to mean everyone.
    if (rooms?.length === 0) return;
    const order = { action, rooms, event, payload };
    carryOut(order);
    passOn?.(order);
  }
  return {
    toOperators: (ids, event, payload) => give("tell", ids.map(operatorRoom), event, payload),
    toManyOperators: (ids, event, payload) => give("tellCrowd", ids.map(operatorRoom), event, payload),
    toStaff: (event, payload) => give("tell", [STAFF_ROOM], event, payload),
    toCustomer: (jobId, event, payload) => give("tell", [customerRoom(jobId)], event, payload),
    toEveryone: (event, payload) => give("tellAll", null, event, payload),
    closeCustomer: (jobId) => give("close", [customerRoom(jobId)]),
    closeSessions: (tokenHashes) => give("close", tokenHashes.map(sessionRoom)),
    /** The sessions of one role's sockets on this process. */
    connectedSessions: (role) =>
      [...io.sockets.sockets.values()]
        .filter(({ data }) => data.role === role)
        .map(({ data }) => data.tokenHash),
  };
}
