import { mountPage } from "@/services/mount-page";

import { LocatePage } from "./locate-page";

// Messaging apps sometimes take a following full stop or slash into the link.
const [, token = "none"] = /^\/locate\/(\w+)/.exec(location.pathname) ?? [];

mountPage(<LocatePage token={token} />);
