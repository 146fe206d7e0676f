/** Posts one text to the owner's gateway. Resolves to null once it is taken, otherwise to the cause. */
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
    return reply.ok ? null : `HTTP ${reply.status}`;
  } catch (error) {
    return error.cause?.code ?? error.name;
  }
}
