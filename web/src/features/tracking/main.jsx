import { mountPage } from "@/services/mount-page";
import { trackingToken } from "@/services/tracking-token";

import { TrackingPage } from "./tracking-page";

// The server puts the first reply in the page, which saves a round trip on a poor signal.
const firstView = JSON.parse(document.getElementById("first-view")?.textContent ?? "null") ?? undefined;

mountPage(<TrackingPage token={trackingToken()} firstView={firstView} />);
