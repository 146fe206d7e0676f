import { useQuery } from "@tanstack/react-query";
import { LogOut, Radio, RefreshCw, VolumeX, WifiOff } from "lucide-react";
import { Link, useLocation } from "wouter";

import { Button } from "@/components/ui/button";
import { Pill } from "@/components/ui/pill";

import { useLiveUpdates } from "../hooks/use-live-updates";
import { attentionQuery, countBySection } from "../overview/attention";
import { signOut } from "../queries/staff";
import { useSessionStore } from "../state/session-store";
import { useRingerStore } from "../alarms/ringer";
import { useWaitingCalls } from "../support/waiting-calls";
import { Brand } from "./brand";
import { SECTIONS } from "./sections";
import "./sidebar.css";

export function Sidebar() {
  const [path] = useLocation();
  const email = useSessionStore((session) => session.staff?.email);
  const attention = useQuery(attentionQuery);
  const counts = { ...countBySection(attention.data?.counts), "/support": useWaitingCalls().length };
  const canSound = useRingerStore((ringer) => ringer.canSound);
  const currentPath = `/${path.split("/")[1]}`;

  return (
    <header className="desk-nav">
      <Brand />
      <nav aria-label="Sections">
        {SECTIONS.map(({ path: href, label, icon: Icon }) => (
          <Link key={href} href={href} title={label} aria-current={href === currentPath ? "page" : undefined}>
            <Icon aria-hidden />
            <span className="desk-nav-label">{label}</span>
            {counts[href] > 0 && (
              <span className="desk-nav-count" data-tone={href === "/support" ? "danger" : "warning"}>
                {counts[href]}
                <span className="unseen"> waiting</span>
              </span>
            )}
          </Link>
        ))}
      </nav>
      {!canSound && (
        <p className="desk-nav-silent">
          <VolumeX size={16} aria-hidden />
          Click anywhere, so that calls and jobs can ring
        </p>
      )}
      <div className="desk-nav-foot">
        <Connection isReachable={!attention.isError} />
        <span className="desk-nav-email muted">{email}</span>
        <Button variant="quiet" icon={LogOut} aria-label="Sign out" title="Sign out" onClick={signOut} />
      </div>
    </header>
  );
}

function Connection({ isReachable }) {
  const isLive = useLiveUpdates();
  const [tone, icon, label] = !isReachable
    ? ["danger", WifiOff, "No connection"]
    : isLive
      ? ["good", Radio, "Live"]
      : ["warning", RefreshCw, "Updating slowly"];
  return (
    <span role="status">
      <Pill tone={tone} icon={icon}>
        {label}
      </Pill>
    </span>
  );
}
