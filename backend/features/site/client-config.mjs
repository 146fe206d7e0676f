import { pick } from "../../pick.mjs";

export function clientConfigView(config, demo = null) {
  return { ...pick(config, ["googleMapsBrowserKey", "mapTileUrl", "mapTileCredit"]), demo };
}
