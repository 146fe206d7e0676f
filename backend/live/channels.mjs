import { setImmediate as nextTurn } from "node:timers/promises";

import fastq from "fastq";

const ROOMS_PER_TURN = 100;

export const STAFF_ROOM = "staff";
export const operatorRoom = (id) => `operator:${id}`;
export const customerRoom = (jobId) => `customer:${jobId}`;
export const sessionRoom = (tokenHash) => `session:${tokenHash}`;

/** What can be done to this process's sockets. */
function localActions(io, log) {
  // Writing to thousands of sockets at once would hold up every request, so a broadcast goes in parts.
  async function emitInParts({ rooms, event, payload }) {
    for (let from = 0; from < rooms.length; from += ROOMS_PER_TURN) {
      if (from > 0) await nextTurn();
      io.local.to(rooms.slice(from, from + ROOMS_PER_TURN)).emit(event, payload);
    }
  }
  // One at a time, so that an offer's closing can't overtake its opening.
  const broadcasts = fastq.promise(emitInParts, 1);
  return {
    broadcast: (command) =>
      broadcasts.push(command).catch((err) => log.error({ err }, "Couldn't send a live event")),
    emit: ({ rooms, event, payload }) => io.local.to(rooms).emit(event, payload),
    emitToAll: ({ event, payload }) => io.local.emit(event, payload),
    close: ({ rooms }) => io.local.in(rooms).disconnectSockets(true),
  };
}

/** `context.live`. This process's sockets hear at once, and `relay`, if there is one, tells the others. */
export function liveChannels(io, { relay, log }) {
  const actions = localActions(io, log);
  const runCommand = (command) => actions[command.action](command);
  const passOn = relay?.join(io, runCommand);
  function send(action, rooms, event, payload) {
    // Socket.IO takes an empty list of rooms to mean everyone.
    if (rooms?.length === 0) return;
    const command = { action, rooms, event, payload };
    runCommand(command);
    passOn?.(command);
  }
  return {
    toOperators: (ids, event, payload) => send("emit", ids.map(operatorRoom), event, payload),
    broadcast: (ids, event, payload) => send("broadcast", ids.map(operatorRoom), event, payload),
    toStaff: (event, payload) => send("emit", [STAFF_ROOM], event, payload),
    toCustomer: (jobId, event, payload) => send("emit", [customerRoom(jobId)], event, payload),
    toEveryone: (event, payload) => send("emitToAll", null, event, payload),
    closeCustomer: (jobId) => send("close", [customerRoom(jobId)]),
    closeSessions: (tokenHashes) => send("close", tokenHashes.map(sessionRoom)),
    /** The sessions of one role's sockets on this process. */
    connectedSessions: (role) =>
      [...io.sockets.sockets.values()]
        .filter(({ data }) => data.role === role)
        .map(({ data }) => data.tokenHash),
  };
}
