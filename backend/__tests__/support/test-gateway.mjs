import { once } from "node:events";
import { createServer } from "node:http";
import { json } from "node:stream/consumers";

const TOKEN = "gateway-token";

/**
 * A text gateway on loopback. Set `answer` to a function of the text that gives a status, or "hang" to hold
 * the request until `release(status)`. `tried` lists every post, and `taken` those answered with 2xx.
 */
export async function startTestGateway() {
  const held = [];
  const gateway = {
    tried: [],
    taken: [],
    answer: () => 200,
    release(status) {
      for (const respond of held.splice(0)) respond(status);
    },
  };
  const server = createServer(async (request, response) => {
    const text = await json(request);
    gateway.tried.push(text);
    const respond = (status) => {
      if (status < 300) gateway.taken.push(text);
      response.writeHead(status, { location: "/" }).end();
    };
    const status = request.headers.authorization === `Bearer ${TOKEN}` ? gateway.answer(text) : 401;
    if (status === "hang") held.push(respond);
    else respond(status);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  return Object.assign(gateway, {
    settings: {
      SMS_GATEWAY_URL: `http://127.0.0.1:${server.address().port}/send`,
      SMS_GATEWAY_TOKEN: TOKEN,
      PUBLIC_URL: "http://recovery.example",
    },
    close() {
      server.close();
      server.closeAllConnections();
    },
  });
}
