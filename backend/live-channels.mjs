import { setImmediate as nextTurn } from "node:timers/promises";

const ROOMS_PER_TURN = 100;

export const STAFF_ROOM = "staff";
export const operatorRoom = (id) => `operator:${id}`;
export const customerRoom = (jobId) => `customer:${jobId}`;
export const sessionRoom = (tokenHash) => `session:${tokenHash}`;

/** Acts on this process's sockets. An order with no `rooms` is for everyone, and one with no `event` closes. */
async function carryOut(io, { rooms, event, payload }) {
  if (!rooms) return void io.local.emit(event, payload);
  // Writing to thousands of sockets at once would hold up every request, so a crowd is told in parts.
  for (let from = 0; from < rooms.length; from += ROOMS_PER_TURN) {
    if (from > 0) await nextTurn();
    const sockets = io.local.to(rooms.slice(from, from + ROOMS_PER_TURN));
    if (event) sockets.emit(event, payload);
    else sockets.disconnectSockets(true);
  }
}

/** `context.live`. This process's sockets hear at once, and `relay`, if there is one, tells the others. */
export function liveChannels(io, relay) {
  const passOn = relay?.join(io, (order) => carryOut(io, order));
  function give(order) {
    if (order.rooms?.length === 0) return;
    carryOut(io, order);
    passOn?.(order);
  }
  return {
    toOperators: (ids, event, payload) => give({ rooms: ids.map(operatorRoom), event, payload }),
    toStaff: (event, payload) => give({ rooms: [STAFF_ROOM], event, payload }),
    toCustomer: (jobId, event, payload) => give({ rooms: [customerRoom(jobId)], event, payload }),
    toEveryone: (event, payload) => give({ event, payload }),
    closeCustomer: (jobId) => give({ rooms: [customerRoom(jobId)] }),
    closeSessions: (tokenHashes) => give({ rooms: tokenHashes.map(sessionRoom) }),
    /** The sessions of one role's sockets on this process. */
    connectedSessions: (role) =>
      [...io.sockets.sockets.values()]
        .filter(({ data }) => data.role === role)
        .map(({ data }) => data.tokenHash),
  };
}
