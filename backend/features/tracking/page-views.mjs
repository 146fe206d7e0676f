import { customerStatus } from "@recovery/common/rules/customer-status";

/**
 * The built page with the status and code already in it, readable on a poor signal before any script has
 * loaded. The markup holds none of the users' text; that travels as JSON which can't close its element.
 */
export function trackingPageView(html, view) {
  const { headline, isOver } = customerStatus(view.status);
  const code = isOver ? "" : `<p>Handover code <strong>${view.handoverCode}</strong></p>`;
  const json = JSON.stringify(view).replaceAll("<", "\\u003c");
  return html.replace(
    "<!--first-view-->",
    () =>
      `<main class="tracking-first"><h1>${headline}</h1>${code}</main>` +
      `<script type="application/json" id="first-view">${json}</script>`,
  );
}
