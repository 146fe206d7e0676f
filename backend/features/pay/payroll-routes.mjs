import { calendarDate, datesInOrder, id, optional } from "@recovery/common/schemas/fields";
import * as z from "zod";

import { forStaff, pageQuery } from "../../http/route-options.mjs";
import { listPay, readPayFile, readPayTotals } from "./payroll.mjs";

const BOTH_DATES = "Give both dates, or neither for last week.";

function forDates(fields) {
  const querystring = z
    .object({ from: optional(calendarDate), to: optional(calendarDate), ...fields })
    .refine(({ from, to }) => from || !to, { path: ["from"], message: BOTH_DATES })
    .refine(({ from, to }) => to || !from, { path: ["to"], message: BOTH_DATES })
    .superRefine(datesInOrder);
  return forStaff({ querystring });
}

export default function payrollRoutes(app) {
  const { context } = app;
  const operatorId = optional(id);

  app.get("/dispatch/pay", forDates(), ({ query }) => readPayTotals(context, query));
  app.get("/dispatch/pay/lines", forDates({ operatorId, ...pageQuery.shape }), ({ query }) =>
    listPay(context, query),
  );
  app.get("/dispatch/pay.csv", forDates({ operatorId }), async ({ query }, reply) => {
    const { name, content } = await readPayFile(context, query);
    return reply
      .type("text/csv; charset=utf-8")
      .header("Content-Disposition", `attachment; filename="${name}"`)
      .send(content);
  });
}
