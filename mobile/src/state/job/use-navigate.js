import { placeToDriveTo } from "@recovery/common/rules/carriageways";
import { targetOf } from "@recovery/common/rules/job-steps";

import { useChooser } from "@/components/chooser";
import { useSingleTap } from "@/hooks/use-single-tap";
import { installedNavigationApps, navigationAppName, openNavigation } from "@/services/navigation-apps";
import { syncTracking } from "@/state/location/tracking";
import { getJobRoads } from "@/state/roads/use-approach";
import { flashToast } from "@/state/toast-store";
import { getActiveJob } from "@/state/work/active-job";
import { getWork } from "@/state/work/work-store";

import { dismissNotice } from "./job-actions";
import { changeMapSettings, useMapSettingsStore } from "./map-settings-store";

/** The kind of notice which says that the place being driven to has moved. */
export function moveNoticeKind(job) {
  return targetOf(job).kind === "pickup" ? "pinMoved" : "destinationMoved";
}

/** The kinds of notice that a new route answers. A new side needs its roads first, to have a place to lead to. */
export function routeNoticeKinds(job, carriageway) {
  return [moveNoticeKind(job), ...(carriageway?.isConfirmed ? ["side"] : [])];
}

async function leaveFor(app) {
  // Android can start the location service only while this app is still in front.
  await syncTracking();
  // Read now, since the pin may have moved while the chooser was open.
  const job = getActiveJob();
  if (!job) return;
  const { carriageway } = getJobRoads(job);
  const opened = await openNavigation(app, placeToDriveTo(targetOf(job), carriageway));
  if (opened !== "app") changeMapSettings({ navigationApp: null });
  if (!opened) return flashToast("No map app would open. Copy the coordinates from this screen.");
  const answered = getWork().notices.filter(({ kind }) => routeNoticeKinds(job, carriageway).includes(kind));
  await Promise.all(answered.map(({ id }) => dismissNotice(id)));
}

/** `navigate` asks which app to use only the first time, and `changeApp` asks again. */
export function useNavigate(job) {
  const showChooser = useChooser();
  const app = useMapSettingsStore((settings) => settings.navigationApp);

  function choose(apps, onChosen) {
    showChooser({
      title: "Navigate with",
      labels: apps.map(navigationAppName),
      onChosen(index) {
        changeMapSettings({ navigationApp: apps[index] });
        onChosen?.(apps[index]);
      },
    });
  }

  const navigate = useSingleTap(async () => {
    if (app) return leaveFor(app);
    const apps = await installedNavigationApps(targetOf(job));
    return apps.length > 1 ? choose(apps, leaveFor) : leaveFor(apps[0]);
  });

  const changeApp = useSingleTap(async () => {
    const apps = await installedNavigationApps(targetOf(job));
    if (apps.length) return choose(apps);
    changeMapSettings({ navigationApp: null });
    flashToast("No navigation app is installed, so Navigate opens Google Maps on the web.");
  });

  return { appName: app && navigationAppName(app), navigate, changeApp };
}
