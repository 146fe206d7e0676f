// Imported by the entry file before the router, since the system may start the app for this task alone.
import { onLocation } from "@/services/location";

import { takeLocationError, takeReading } from "./tracking";

onLocation(takeReading, takeLocationError);
