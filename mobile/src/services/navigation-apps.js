import { canOpenURL } from "expo-linking";
import { Platform } from "react-native";

import { openOutside } from "@/services/open-outside";

// Links always carry the pin's coordinates, since an address may be wrong or cover a mile of road.
const APPS = {
  google: {
    name: "Google Maps",
    android: (place) => `google.navigation:q=${place}`,
    ios: (place) => `comgooglemaps://?daddr=${place}&directionsmode=driving`,
    web: (place) =>
      `https://www.google.com/maps/dir/?api=1&destination=${encodeURIComponent(place)}&travelmode=driving`,
  },
  waze: {
    name: "Waze",
    android: (place) => `waze://?ll=${place}&navigate=yes`,
    ios: (place) => `waze://?ll=${place}&navigate=yes`,
    web: (place) => `https://waze.com/ul?ll=${encodeURIComponent(place)}&navigate=yes`,
  },
  apple: {
    name: "Apple Maps",
    ios: (place) => `http://maps.apple.com/?daddr=${place}`,
    web: (place) => `http://maps.apple.com/?daddr=${place}`,
  },
};

// Rounded, since a longitude a hair from Greenwich would otherwise be written as 1e-7.
const placeOf = ({ lat, lng }) => [lat, lng].map((degrees) => Number(degrees.toFixed(6))).join(",");

export function navigationAppName(app) {
  return APPS[app].name;
}

async function isInstalled(app, point) {
  const link = APPS[app][Platform.OS]?.(placeOf(point));
  if (!link) return false;
  return link.startsWith("http") || canOpenURL(link).catch(() => false);
}

export async function installedNavigationApps(point) {
  const apps = Object.keys(APPS);
  const installed = await Promise.all(apps.map((app) => isInstalled(app, point)));
  return apps.filter((app, index) => installed[index]);
}

/** Resolves to what opened: "app", "web" when the app would not, or null when nothing would. */
export async function openNavigation(app, point) {
  const place = placeOf(point);
  if (app && (await openOutside(APPS[app][Platform.OS](place)))) return "app";
  return (await openOutside(APPS[app ?? "google"].web(place))) ? "web" : null;
}
