// What every web page, drawer and dialog is held to.
import { expect } from "@playwright/test";
import axe from "axe-core";

import { DESKTOP, SMALL_PHONE } from "./browser.mjs";

/** Options for `openWindow`. Zoom at 200% is, to a page, a window of half the size. */
export const SCREENS = {
  "a desktop": { viewport: DESKTOP },
  "a small phone": { viewport: SMALL_PHONE },
  "a desktop zoomed to 200%": { viewport: { width: DESKTOP.width / 2, height: DESKTOP.height / 2 } },
  "a desktop with text at 200%": { viewport: DESKTOP, textScale: 2 },
  "a small phone with text at 200%": { viewport: SMALL_PHONE, textScale: 2 },
};

/** Runs in the page. Lists what scrolls sideways, and each control that is cut off or hidden once focused. */
function findLayoutFaults() {
  const faults = [];
  const nameOf = (element) => element.ariaLabel || element.name || element.textContent.slice(0, 40);
  const spills = (element) => element.scrollWidth > element.clientWidth + 1;
  for (const pane of document.querySelectorAll(
    "html, main, main > *, #screen, [role=dialog], dialog, .table-frame",
  )) {
    if (spills(pane)) faults.push(`${pane.className || pane.tagName} scrolls sideways`);
  }

  // Otherwise what has only just moved would count as hidden.
  for (const element of document.querySelectorAll("[data-settling]"))
    element.removeAttribute("data-settling");
  const focused = document.activeElement;
  const front = document.querySelector("dialog[open]") ?? document.body;
  for (const control of front.querySelectorAll("a[href], button:enabled, input:enabled, textarea, summary")) {
    if (!control.checkVisibility()) continue;
    if (control.matches(".press") && spills(control)) faults.push(`"${nameOf(control)}" is cut off`);
    control.scrollIntoView({ block: "nearest" });
    // It comes into view only with the focus, which the others don't get, since that would mark fields as visited.
    if (control.matches(".skip-link")) control.focus();
    const { x, y, width, height } = control.getClientRects()[0];
    const onTop = document.elementFromPoint(x + width / 2, y + height / 2);
    if (!control.contains(onTop))
      faults.push(`"${nameOf(control)}" is hidden by ${onTop?.outerHTML.slice(0, 60)}`);
    if (control.matches(".skip-link")) control.blur();
  }
  focused.focus();
  return faults;
}

/** Axe is loaded once to a document, and describes only what fails: both cost more than its rules do. */
export async function findAxeViolations(page) {
  if (await page.evaluate(() => !window.axe)) await page.evaluate(axe.source);
  return page.evaluate(async () => {
    const { violations } = await window.axe.run({ resultTypes: ["violations"] });
    return violations.map(({ id, impact, nodes }) => ({ impact, fault: `${id}: ${nodes[0].html}` }));
  });
}

export async function checkPage(page, where) {
  const found = (await findAxeViolations(page)).map(({ fault }) => fault);
  expect.soft([...found, ...(await page.evaluate(findLayoutFaults))], where).toEqual([]);
}

/** The text of each marker on `map` whose label or disc lies over another's. */
export function overlappingMarkers(map) {
  return map.locator(".map-marker-label, .map-marker-group").evaluateAll((parts) => {
    const meet = (a, b) => a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
    return parts
      .filter((part) =>
        parts.some(
          (other) => other !== part && meet(part.getBoundingClientRect(), other.getBoundingClientRect()),
        ),
      )
      .map((part) => part.textContent);
  });
}
