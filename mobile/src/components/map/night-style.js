import { colours } from "@/design/theme";

const paint = (featureType, elementType, color) => ({ featureType, elementType, stylers: [{ color }] });

/** Google's map in the app's own colours, with roads and their names left strong. */
export const NIGHT_STYLE = [
  paint("all", "geometry", colours.mapLand),
  paint("all", "labels.text.fill", colours.textSoft),
  paint("all", "labels.text.stroke", colours.ground),
  paint("poi", "labels.text.fill", colours.textMuted),
  paint("road", "geometry.fill", colours.mapRoad),
  paint("road.highway", "geometry.fill", colours.mapMainRoad),
  paint("water", "geometry", colours.mapSea),
];
