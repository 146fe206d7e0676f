import { Redirect, Route, Router, Switch } from "wouter";

import { EditJobScreen } from "./job-form/edit-job-screen";
import { NewJobScreen } from "./job-form/new-job-screen";
import { JobRecordScreen } from "./jobs/job-record-screen";
import { DeskFrame } from "./layout/desk-frame";
import { SECTIONS } from "./layout/sections";
import { SignInScreen } from "./sign-in/sign-in-screen";
import { useSessionStore } from "./state/session-store";
import "./office.css";

/** Signing in leaves the address alone, so staff come back to the screen that they were on. */
export function OfficeApp() {
  const isSignedIn = useSessionStore((session) => Boolean(session.token));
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
