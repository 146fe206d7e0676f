import { colours } from "@recovery/common/design/tokens";
import { customerStatus } from "@recovery/common/rules/customer-status";

const STYLESHEET_LINK = /<link rel="stylesheet"[^>]*>/g;
const FIRST_STYLE =
  `<style>html{background:${colours.ground}}` +
  `.tracking-first{display:grid;gap:12px;max-width:560px;margin:auto;padding:88px 28px;` +
  `color:${colours.text};font-family:system-ui,sans-serif}` +
  `.tracking-first *{margin:0}.tracking-first :is(h1,strong){font-size:1.75rem}` +
  `.tracking-first strong{color:${colours.cyan}}</style>`;

/**
 * The built page with the status and code already in it, ahead of the stylesheets, so that on a poor signal
 * they can be read before anything else has loaded. The markup holds none of the users' text; that travels as
 * JSON which can't close its element.
 */
export function withFirstView(html, view, now) {
  const { headline, isOver } = customerStatus(view, now);
  const code = isOver ? "" : `<p>Handover code <strong>${view.handoverCode}</strong></p>`;
  const json = JSON.stringify(view).replaceAll("<", "\\u003c");
  const firstView =
    `${FIRST_STYLE}<main class="tracking-first"><h1>${headline}</h1>${code}</main>` +
    `<script type="application/json" id="first-view">${json}</script>`;
  return html
    .replace(STYLESHEET_LINK, "")
    .replace("</body>", () => `${html.match(STYLESHEET_LINK).join("")}</body>`)
    .replace("<!--first-view-->", () => firstView);
}
