import { POLL_MILLIS } from "@recovery/common/rules/live-events";
import { useEffect } from "react";
import { Redirect, Route, Router, Switch } from "wouter";

import { EditJobScreen } from "./job-form/edit-job-screen";
import { NewJobScreen } from "./job-form/new-job-screen";
import { JobRecordScreen } from "./jobs/job-record-screen";
import { DeskFrame } from "./layout/desk-frame";
import { SECTIONS } from "./layout/sections";
import { fetchMissingSignOutKey, revokeEndedSessions } from "./queries/staff";
import { SignInScreen } from "./sign-in/sign-in-screen";
import { useSessionStore } from "./state/session-store";
import "./office.css";

/** Signing in leaves the address alone, so staff come back to the screen that they were on. */
export function OfficeApp() {
  const isSignedIn = useSessionStore((session) => Boolean(session.token));
  useEffect(() => {
    fetchMissingSignOutKey();
    revokeEndedSessions();
    const timer = setInterval(revokeEndedSessions, POLL_MILLIS);
    return () => clearInterval(timer);
  }, []);
  if (!isSignedIn) return <SignInScreen />;

  return (
    <Router base="/office">
      <DeskFrame>
        <Switch>
          {SECTIONS.map(({ path, screen }) => (
            <Route key={path} path={path} component={screen} />
          ))}
          <Route path="/jobs/new" component={NewJobScreen} />
          <Route path="/jobs/:id/edit" component={EditJobScreen} />
          <Route path="/jobs/:id/record" component={JobRecordScreen} />
          <Redirect to="/" replace />
        </Switch>
      </DeskFrame>
    </Router>
  );
}
