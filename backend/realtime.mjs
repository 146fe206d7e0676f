import { setImmediate as nextTurn } from "node:timers/promises";

import { Server } from "socket.io";

import { identify } from "./services/sessions.mjs";
import { findTrackedJobId } from "./services/tracking.mjs";

// Clients send nothing but their token.
const MAX_MESSAGE_BYTES = 4096;
const JOIN_TIMEOUT_MILLIS = 10000;

const ROOMS_PER_TURN = 500;

const STAFF_ROOM = "staff";
const operatorRoom = (id) => `operator:${id}`;
const customerRoom = (jobId) => `customer:${jobId}`;
const sessionRoom = (tokenHash) => `session:${tokenHash}`;

/** Who a socket belongs to and the rooms that it hears, or null. A client never chooses its rooms. */
async function admit(context, { token, trackingToken }) {
  if (trackingToken) {
    const jobId = await findTrackedJobId(context, trackingToken);
    return jobId ? { role: "customer", rooms: [customerRoom(jobId)] } : null;
  }
  const caller = await identify(context, token);
  if (!caller) return null;
  const { tokenHash, operator } = caller;
  const [role, room] = operator ? ["operator", operatorRoom(operator.id)] : ["staff", STAFF_ROOM];
  return { role, tokenHash, rooms: [room, sessionRoom(tokenHash)] };
}

function guardSockets(io, context) {
  io.use(async (socket, next) => {
    try {
      socket.data = await admit(context, socket.handshake.auth ?? {});
      next(socket.data ? undefined : new Error("unauthorised"));
    } catch (err) {
      context.log.error({ err }, "Couldn't check a socket's token");
      // Not "unauthorised", which would sign the phone out.
      next(new Error("unavailable"));
    }
  });
  io.on("connection", (socket) => socket.join(socket.data.rooms));
}

function liveChannels(io) {
  // Writing to thousands of sockets at once would hold up every request, so a crowd is told in parts.
  async function emit(rooms, event, payload) {
    for (let from = 0; from < rooms.length; from += ROOMS_PER_TURN) {
      if (from > 0) await nextTurn();
      io.to(rooms.slice(from, from + ROOMS_PER_TURN)).emit(event, payload);
    }
  }
  // Socket.IO takes an empty list of rooms to mean everyone.
  const close = (rooms) => void (rooms.length && io.in(rooms).disconnectSockets(true));
  return {
    toOperators: (ids, event, payload) => emit(ids.map(operatorRoom), event, payload),
    toStaff: (event, payload) => emit([STAFF_ROOM], event, payload),
    toCustomer: (jobId, event, payload) => emit([customerRoom(jobId)], event, payload),
    toEveryone: (event, payload) => void io.emit(event, payload),
    closeCustomer: (jobId) => close([customerRoom(jobId)]),
    closeSessions: (tokenHashes) => close(tokenHashes.map(sessionRoom)),
    /** The sessions of one role's sockets on this process. */
    connectedSessions: (role) =>
      [...io.sockets.sockets.values()]
        .filter(({ data }) => data.role === role)
        .map(({ data }) => data.tokenHash),
  };
}

async function openRelay({ config, log }) {
  if (!config.databaseUrl) return null;
  return (await import("./adapters/socket-relay.mjs")).openSocketRelay(config.databaseUrl, log);
}

/** Serves Socket.IO on the app's port, and answers `context.live`. On PostgreSQL, events reach every process. */
export async function attachRealtime(app) {
  const relay = await openRelay(app.context);
  const io = new Server(app.server, {
    adapter: relay?.adapter,
    transports: ["websocket"],
    serveClient: false,
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
    connectTimeout: JOIN_TIMEOUT_MILLIS,
  });
  guardSockets(io, app.context);

  // Dropping the transport, unlike a disconnect, tells clients to reconnect.
  app.addHook("preClose", async () => void io.engine.close());
  app.addHook("onClose", async () => {
    await io.sockets.adapter.close();
    await relay?.close();
  });
  return liveChannels(io);
}
