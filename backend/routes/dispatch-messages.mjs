import { idParams } from "../http/route-schemas.mjs";
import { resendText } from "../services/texts.mjs";
import { dispatchMessageView } from "../views/message.mjs";

export default function (app) {
  const options = { config: { access: "staff" }, schema: { params: idParams } };
  app.post("/dispatch/messages/:id/resend", options, async ({ params }) => ({
    message: dispatchMessageView(await resendText(app.context, params.id)),
  }));
}
