import { router } from "expo-router";

import { Banner } from "@/components/banner";
import { dismissNotice } from "@/state/job/job-actions";
import { moveNoticeKind, useNavigate } from "@/state/job/use-navigate";

const RETAKE_SCREENS = { load: "/job/load-photos", delivery: "/job/deliver" };
const GRAVE_KINDS = ["stepRefused", "fuelLeak"];

function isWorthShowing({ kind }, { status }) {
  // The live lane has a standing warning of its own.
  if (kind === "liveLane") return false;
  return kind !== "pinMoved" || status === "accepted" || status === "enRoute";
}

/** What has changed without the operator doing it. */
export function JobNotices({ job, notices }) {
  const { navigate } = useNavigate(job);
  const refused = job.photos.find(
    ({ stage, uploadState }) => uploadState === "failed" && RETAKE_SCREENS[stage],
  );

  // A navigation app may still be leading to the old place, so this notice stays until there is a new route.
  const reroute = { label: "New route", onPress: navigate };

  return (
    <>
      {notices
        .filter((notice) => isWorthShowing(notice, job))
        .map(({ id, kind, message }) => (
          <Banner
            key={id}
            tone={GRAVE_KINDS.includes(kind) ? "danger" : "warning"}
            title={message}
            {...(kind === moveNoticeKind(job) ? { action: reroute } : { onDismiss: () => dismissNotice(id) })}
          />
        ))}
      {refused ? (
        <Banner
          tone="danger"
          title="A photo could not be sent"
          action={{ label: "Retake", onPress: () => router.navigate(RETAKE_SCREENS[refused.stage]) }}
        />
      ) : null}
    </>
  );
}
