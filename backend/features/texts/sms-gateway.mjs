// These blame the gateway's address, token, credit or load, so the same text may yet go.
const PASSING_REFUSALS = [401, 402, 403, 404, 405, 407, 408, 423, 425, 429];

const isFinal = (status) => status >= 400 && status < 500 && !PASSING_REFUSALS.includes(status);

/** Posts one text to the owner's gateway. Resolves to null once it is taken, else to `{ cause, isFinal }`. */
export async function postText({ smsGatewayUrl, smsGatewayToken }, { id, to, text }, signal) {
  try {
    const reply = await fetch(smsGatewayUrl, {
      method: "POST",
      headers: {
        "Content-Type": "application/json",
        ...(smsGatewayToken && { Authorization: `Bearer ${smsGatewayToken}` }),
      },
      body: JSON.stringify({ id, to, text }),
      // A followed redirect turns the POST into a GET, whose 200 would pass for "sent".
      redirect: "manual",
      signal,
    });
    reply.body?.cancel().catch(() => {});
    return reply.ok ? null : { cause: `HTTP ${reply.status}`, isFinal: isFinal(reply.status) };
  } catch (error) {
    return { cause: error.cause?.code ?? error.name, isFinal: false };
  }
}
