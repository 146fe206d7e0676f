import { BellOff } from "lucide-react";

import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";

import { DrawerLink } from "../components/links";
import { describeAttention } from "../overview/attention";
import { silenceAlarms, useJobAlarms } from "./job-alarms";
import { useAlarmSound } from "./ringer";

/** Stands over every section, and rings until somebody opens the job or silences it. */
export function AlarmStrip() {
  const [first, ...others] = useJobAlarms();
  useAlarmSound(Boolean(first));
  if (!first) return null;

  const { title } = describeAttention(first.kind);
  return (
    <section className="alarm-strip" aria-label="Ringing jobs">
      <Notice
        tone="danger"
        title={others.length > 0 ? `${title}, and ${others.length} more` : title}
        action={
          <Button icon={BellOff} onClick={() => silenceAlarms()}>
            Silence
          </Button>
        }
      >
        <DrawerLink kind="job" id={first.jobId} onClick={() => silenceAlarms(first.jobId)}>
          {first.label}
        </DrawerLink>
      </Notice>
    </section>
  );
}
