import { ROAD_STYLES, roadWidth, signColours } from "@recovery/common/design/road-styles";
import { colours } from "@recovery/common/design/tokens";
import {
  CenteredTextSymbolizer,
  LineLabelPlacement,
  LineLabelSymbolizer,
  LineSymbolizer,
  Padding,
  PolygonSymbolizer,
  ShieldSymbolizer,
} from "protomaps-leaflet";

/** From here the street map names the towns. Further out, the drawn base does. */
export const TOWN_NAMES_ZOOM = 13;
const ARROWS_ZOOM = 16;
const ARROWS_APART = 110;
const SIGNS_APART = 320;
// At zoom 0, in the middle of England.
const METRES_PER_PIXEL = 95000;
const AREA_COLOURS = {
  park: colours.mapPark,
  water: colours.mapWater,
  site: colours.mapSite,
  car_park: colours.mapSite,
};
const TOWNS = ["city", "town", "village"];
const DISTRICTS = ["suburb", "hamlet", "quarter", "neighbourhood"];
const BIG_LANDMARKS = ["services", "hospital", "station", "fuel"];
const SMALL_LANDMARKS = ["garage", "car_park", "shop", "landmark"];

const only =
  (...kinds) =>
  (zoom, { props }) =>
    kinds.includes(props.kind);

const oneWayArrows = {
  draw(canvas, lines) {
    canvas.beginPath();
    for (const line of lines) {
      let along = ARROWS_APART / 4;
      line.reduce((from, to) => {
        const [length, forward] = [from.dist(to), to.sub(from).unit()];
        for (; along < length; along += ARROWS_APART) {
          const tip = from.add(forward.mult(along));
          const [left, right] = [2.5, -2.5].map((turn) => tip.add(forward.rotate(turn).mult(5)));
          canvas.moveTo(left.x, left.y);
          for (const { x, y } of [tip, right]) canvas.lineTo(x, y);
        }
        along -= length;
        return to;
      });
    }
    Object.assign(canvas, { strokeStyle: colours.textSoft, lineWidth: 1.2 }).stroke();
  },
};

function roadRule(road) {
  return {
    dataLayer: "roads",
    filter: (zoom, { props }) => props.kind === road.kind && Boolean(props.isSlipRoad) === road.isSlipRoad,
    symbolizer: new LineSymbolizer({
      color: ROAD_STYLES[road.kind].colour,
      width: (zoom) => roadWidth(road, METRES_PER_PIXEL / 2 ** zoom),
      lineCap: "round",
      lineJoin: "round",
    }),
  };
}

export const PAINT_RULES = [
  ...Object.entries(AREA_COLOURS).map(([kind, fill]) => ({
    dataLayer: "scenery",
    filter: only(kind),
    symbolizer: new PolygonSymbolizer({ fill }),
  })),
  {
    dataLayer: "scenery",
    filter: only("river", "coast"),
    symbolizer: new LineSymbolizer({ color: colours.mapWater, width: 4 }),
  },
  ...Object.keys(ROAD_STYLES)
    .reverse()
    .flatMap((kind) => [true, false].map((isSlipRoad) => roadRule({ kind, isSlipRoad }))),
  {
    dataLayer: "roads",
    minzoom: ARROWS_ZOOM,
    filter: (zoom, { props }) => props.isOneWay,
    symbolizer: oneWayArrows,
  },
];

/** The library's shield stands at a line's first point, and repeats on every way. */
function sign(labelProp, font) {
  const colourOf =
    (part) =>
    (zoom, { props }) =>
      signColours(props.kind)[part];
  const shield = new Padding(
    6,
    new ShieldSymbolizer({
      labelProps: [labelProp],
      font,
      padding: 3,
      fill: colourOf("ink"),
      background: colourOf("plate"),
    }),
  );
  return {
    place: (layout, [line], feature) =>
      shield.place(layout, [[line[Math.floor(line.length / 2)]]], feature)?.map((label) => ({
        ...label,
        deduplicationKey: feature.props[labelProp],
        deduplicationDistance: SIGNS_APART,
      })),
  };
}

/** Earlier rules choose their room first. */
export function labelRules(fontFamily) {
  const font = (size) => `700 ${size}px ${fontFamily}`;
  const lettering = (size, fill) => ({ font: font(size), fill, stroke: colours.mapLand, width: 2 });
  const names = (size, fill) => new Padding(8, new CenteredTextSymbolizer(lettering(size, fill)));
  return [
    { dataLayer: "labels", filter: only("junction"), symbolizer: sign("name", font(12)) },
    {
      dataLayer: "labels",
      minzoom: TOWN_NAMES_ZOOM,
      maxzoom: 15,
      filter: only(...TOWNS),
      symbolizer: names(15, colours.text),
    },
    {
      dataLayer: "roads",
      minzoom: 9,
      filter: (zoom, { props }) =>
        !props.isSlipRoad && (zoom >= TOWN_NAMES_ZOOM || ["motorway", "trunk"].includes(props.kind)),
      symbolizer: sign("ref", font(11)),
    },
    {
      dataLayer: "roads",
      symbolizer: new LineLabelSymbolizer({
        ...lettering(11, colours.textSoft),
        width: 3,
        position: LineLabelPlacement.Center,
      }),
    },
    {
      dataLayer: "labels",
      minzoom: 14,
      maxzoom: 16,
      filter: only(...DISTRICTS),
      symbolizer: names(13, colours.textMuted),
    },
    { dataLayer: "labels", filter: only(...BIG_LANDMARKS), symbolizer: names(11, colours.textMuted) },
    {
      dataLayer: "labels",
      minzoom: 17,
      filter: only(...SMALL_LANDMARKS),
      symbolizer: names(11, colours.textMuted),
    },
  ];
}
