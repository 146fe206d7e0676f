/** Collects the `tel:` and `sms:` links that a page opens from now on, and keeps them from any real app. */
export async function catchPhoneLinks(page) {
  const links = [];
  await page.exposeFunction("notePhoneLink", (link) => links.push(link));
  function watch() {
    window.navigation.addEventListener("navigate", (event) => {
      if (!/^(tel|sms):/.test(event.destination.url)) return;
      event.preventDefault();
      window.notePhoneLink(event.destination.url);
    });
  }
  await page.addInitScript(watch);
  await page.evaluate(watch);
  return links;
}
