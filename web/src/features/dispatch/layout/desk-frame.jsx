import { useLocation } from "wouter";

import { useSettlingRef } from "@/hooks/use-steady-rows";

import { AlarmStrip } from "../alarms/alarm-strip";
import { DialogHost } from "../components/dialog-host";
import { Toaster } from "../components/toast";
import { useDrawer } from "../hooks/use-drawer";
import { JobDrawer } from "../jobs/job-drawer";
import { OperatorDrawer } from "../operators/operator-drawer";
import { CallDrawer } from "../support/call-drawer";
import { CallsStrip } from "../support/calls-strip";
import { Sidebar } from "./sidebar";
import "./desk-frame.css";

const DRAWERS = { job: JobDrawer, operator: OperatorDrawer, call: CallDrawer };

export function DeskFrame({ children }) {
  const [path] = useLocation();
  const { open, close } = useDrawer();
  const panes = useSettlingRef();
  const OpenDrawer = DRAWERS[open?.kind];

  return (
    <div className="desk">
      <a className="skip-link" href="#screen">
        Skip to the content
      </a>
      <Sidebar />
      <main className="desk-main">
        <div className="desk-strips">
          <CallsStrip />
          <AlarmStrip />
        </div>
        <div ref={panes} className="desk-panes" data-drawer={Boolean(open)}>
          {/* The key starts each screen at its top. */}
          <div key={path} id="screen" className="desk-screen" tabIndex={0} role="group" aria-label="Content">
            {children}
          </div>
          {OpenDrawer && <OpenDrawer key={open.id} id={open.id} onClose={close} />}
        </div>
        <DialogHost />
        <Toaster />
      </main>
    </div>
  );
}
