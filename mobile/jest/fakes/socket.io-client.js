// The real client, over a connection that follows the phone's signal.
import { NodeWebSocket } from "engine.io-client";

import { isReachable, network } from "../network";

const client = jest.requireActual("socket.io-client");

class PhoneWebSocket extends NodeWebSocket {
  doOpen() {
    if (!isReachable() || !network.hasSocket) return process.nextTick(() => this.onError("No signal"));
    network.sockets.add(this);
    this.once("close", () => network.sockets.delete(this));
    return super.doOpen();
  }
}

export function io(url, options) {
  return client.io(url, { ...options, transports: [PhoneWebSocket] });
}
