import { Suspense, useEffect, useRef, useState } from "react";
import { TileLayer, useMap } from "react-leaflet";

import { useClientConfig } from "@/hooks/use-client-config";

import { escapeHtml } from "./escape-html";
import { lazyPart } from "./lazy-part";

const DrawnBase = lazyPart(async () => (await import("./drawn-base")).DrawnBase);
const GoogleBase = lazyPart(async () => (await import("./google-base")).GoogleBase, NotDownloaded);
const StreetBase = lazyPart(async () => (await import("./street-base")).StreetBase, NotDownloaded);

/** The settings that give a map streets, in order of choice. */
const SOURCES = ["googleMapsBrowserKey", "mapTileUrl", "streetMap"];

/** The first `source` of streets that is set and hasn't failed, if there is one. */
export function useMapBase() {
  const config = useClientConfig();
  const [failed, setFailed] = useState([]);
  const source = SOURCES.find((setting) => config[setting] && !failed.includes(setting));
  return { config, source, onFailed: () => setFailed((earlier) => [...earlier, source]) };
}

export function MapBase({ base: { config, source, onFailed }, markers, view }) {
  if (!config.isLoaded) return null;
  if (source === "googleMapsBrowserKey")
    return <GoogleBase apiKey={config.googleMapsBrowserKey} onFailed={onFailed} />;
  if (source === "mapTileUrl") return <OwnersTiles config={config} onFailed={onFailed} />;
  const drawn = <DrawnBase markers={markers} view={view} />;
  if (!source) return drawn;
  return (
    <StreetBase streetMap={config.streetMap} view={view} onFailed={onFailed}>
      <Suspense>{drawn}</Suspense>
    </StreetBase>
  );
}

/** They have failed when several in a row, and at least all that were last asked for, didn't come. */
function OwnersTiles({ config, onFailed }) {
  const map = useMap();
  const round = useRef({ hasAnyCome: false, lostInARow: 0 });
  return (
    <TileLayer
      url={config.mapTileUrl}
      attribution={escapeHtml(config.mapTileCredit ?? "")}
      maxZoom={map.getMaxZoom()}
      eventHandlers={{
        loading: () => (round.current.hasAnyCome = false),
        tileload: () => (round.current = { hasAnyCome: true, lostInARow: 0 }),
        tileerror: () => (round.current.lostInARow += 1),
        load: () => !round.current.hasAnyCome && round.current.lostInARow > 1 && onFailed(),
      }}
    />
  );
}

function NotDownloaded({ onFailed }) {
  useEffect(() => onFailed(), [onFailed]);
  return null;
}
