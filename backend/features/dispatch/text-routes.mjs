import { forStaff } from "../../http/route-access.mjs";
import { idParams } from "../../http/route-schemas.mjs";
import { resendText } from "../texts/customer-texts.mjs";
import { dispatchMessageView } from "../texts/text-views.mjs";

export default function (app) {
  app.post("/dispatch/messages/:id/resend", forStaff({ params: idParams }), async ({ params }) => ({
    message: dispatchMessageView(await resendText(app.context, params.id)),
  }));
}
