import { formatDistance, METRES_PER_MILE } from "@recovery/common/rules/distance";
import { Control, DomUtil } from "leaflet";
import { useEffect } from "react";
import { useMap } from "react-leaflet";

const MAX_WIDTH = 110;
const YARDS_PER_MILE = 1760;
const LENGTHS = [
  ...[5, 10, 20, 50, 100, 200, 500].map((yards) => (yards / YARDS_PER_MILE) * METRES_PER_MILE),
  ...[0.5, 1, 2, 5, 10, 20, 50, 100, 200].map((miles) => miles * METRES_PER_MILE),
];

/** A scale in miles and yards. Leaflet's own knows only feet. */
export function ScaleBar() {
  const map = useMap();
  useEffect(() => {
    const bar = DomUtil.create("div", "map-scale");
    const control = Object.assign(new Control({ position: "topright" }), { onAdd: () => bar }).addTo(map);
    function measure() {
      const y = map.getSize().y / 2;
      const most = map.distance(
        map.containerPointToLatLng([0, y]),
        map.containerPointToLatLng([MAX_WIDTH, y]),
      );
      const metres = LENGTHS.findLast((length) => length <= most) ?? LENGTHS[0];
      bar.style.width = `${(MAX_WIDTH * metres) / most}px`;
      bar.textContent = formatDistance(metres);
    }
    measure();
    map.on("moveend", measure);
    return () => {
      map.off("moveend", measure);
      control.remove();
    };
  }, [map]);
  return null;
}
