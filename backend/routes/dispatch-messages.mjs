import { forStaff } from "../http/route-access.mjs";
import { idParams } from "../http/route-schemas.mjs";
import { resendText } from "../services/texts.mjs";
import { dispatchMessageView } from "../views/message.mjs";

export default function (app) {
  app.post("/dispatch/messages/:id/resend", forStaff({ params: idParams }), async ({ params }) => ({
    message: dispatchMessageView(await resendText(app.context, params.id)),
  }));
}
