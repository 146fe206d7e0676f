import { mountPage } from "@/services/mount-page";

import { OfficeApp } from "./office-app";
import { queryClient } from "./queries/desk-api";

mountPage(<OfficeApp />, queryClient);
