import { router } from "expo-router";

import { Banner } from "@/components/banner";
import { useNavigate } from "@/hooks/use-navigate";
import { dismissNotice } from "@/state/job-actions";

const RETAKE_SCREENS = { load: "/job/load-photos", delivery: "/job/deliver" };

/** What has changed without the operator doing it. */
export function JobNotices({ job, notices }) {
  const { navigate } = useNavigate(job);
  const refused = job.photos.find(
    ({ stage, uploadState }) => uploadState === "failed" && RETAKE_SCREENS[stage],
  );
  return (
    <>
      {notices.map(({ id, kind, message }) => (
        <Banner
          key={id}
          tone={kind === "stepRefused" ? "danger" : "warning"}
          title={message}
          action={
            kind === "pinMoved"
              ? { label: "New route", accessibilityLabel: "New route to the moved pin", onPress: navigate }
              : undefined
          }
          onDismiss={() => dismissNotice(id)}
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
