/**
 * Runs in the page. Lists the text in front that is cut off, split inside a word, or drawn over other text,
 * and each scrolling area that its pinned neighbours have squeezed below `leastRoom`.
 */
export function findTextFaults(leastRoom) {
  const SLACK = 2;
  const root = document.querySelector("[aria-modal]") ?? document.body;
  const scrolls = (element) => /auto|scroll/.test(getComputedStyle(element).overflowY);
  const faults = [];
  const words = [];

  /** A scrolling area hides nothing above or below, but a control or a clipping view does. */
  function isCutOff(box, element) {
    if (!element) return false;
    const edge = element.getBoundingClientRect();
    const holds = element.matches("button") || getComputedStyle(element).overflowX !== "visible";
    if (holds && (box.left < edge.left - SLACK || box.right > edge.right + SLACK)) return true;
    if (scrolls(element)) return false;
    const middle = (box.top + box.bottom) / 2;
    return (holds && (middle < edge.top || middle > edge.bottom)) || isCutOff(box, element.parentElement);
  }

  const scrollerOf = (element) => element && (scrolls(element) ? element : scrollerOf(element.parentElement));

  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const element = node.parentElement;
    if (element.closest("svg, textarea") || !element.checkVisibility()) continue;
    // An email address may be longer than any line, so it can break anywhere.
    for (const { 0: word, index } of node.data.includes("@") ? [] : node.data.matchAll(/[^\s-]+/g)) {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const box = range.getBoundingClientRect();
      if (range.getClientRects().length > 1) faults.push(`"${word}" is split across lines`);
      else if (isCutOff(box, element)) faults.push(`"${word}" is cut off`);
      else words.push({ word, box, element, scroller: scrollerOf(element) });
    }
  }

  for (const [index, one] of words.entries()) {
    const [x, y] = [one.box.left + one.box.width / 2, one.box.top + one.box.height / 2];
    const under = words.find(
      ({ box, scroller }, other) =>
        other !== index &&
        scroller === one.scroller &&
        x > box.left &&
        x < box.right &&
        y > box.top &&
        y < box.bottom,
    );
    if (under) faults.push(`"${one.word}" lies over "${under.word}"`);
  }

  for (const scroller of new Set(words.map((word) => word.scroller).filter(Boolean))) {
    if (scroller.clientHeight < Math.min(leastRoom, scroller.scrollHeight)) {
      faults.push(`Only ${scroller.clientHeight} points are left to scroll in`);
    }
  }
  return faults;
}
