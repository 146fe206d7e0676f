import { mountPage } from "@/services/mount-page";

import { FrontPage } from "./front-page";

mountPage(<FrontPage />);
