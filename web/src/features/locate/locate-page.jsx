import { useMutation, useQuery } from "@tanstack/react-query";
import { LocateFixed } from "lucide-react";

import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { useClientConfig } from "@/hooks/use-client-config";
import { findMyPosition } from "@/services/find-my-position";
import { request } from "@/services/http";

import "./locate.css";

const OUTCOMES = {
  found: {
    tone: "good",
    title: "We have your location",
    advice: "Go back to your call. You can close this page.",
  },
  vague: {
    tone: "warning",
    title: "Your phone knows only roughly where you are",
    advice: "Turn on Precise Location for your browser in your phone's settings, then try again.",
  },
  refused: {
    tone: "warning",
    title: "This page isn't allowed to use your location",
    advice:
      "Allow location for your browser and this page, then try again. Or tell us what signs you can see.",
  },
  notFound: {
    tone: "warning",
    title: "Your phone couldn't find where you are",
    advice: "Turn on location, then try again. Or tell us what signs you can see.",
  },
};

const send = (token, what, body) => request(`/locate/${token}/${what}`, { method: "POST", body });

function share(token) {
  return findMyPosition().then(
    (fix) => send(token, "position", fix),
    ({ reason = "notFound" }) => send(token, "progress", { state: reason }),
  );
}

export function LocatePage({ token }) {
  const { firmName } = useClientConfig();
  const opening = useQuery({
    queryKey: ["opened", token],
    queryFn: () => send(token, "progress", { state: "opened" }),
    staleTime: "static",
    retry: false,
  });
  const sharing = useMutation({ mutationFn: () => share(token), networkMode: "always" });
  const hasLapsed = [opening, sharing].some(({ error }) => error?.status === 404);

  return (
    <main className="locate">
      <p className="soft">{firmName ?? "Vehicle recovery"}</p>
      <h1>{hasLapsed ? "This link has lapsed" : "Show us where you are"}</h1>
      {hasLapsed ? (
        <p className="soft">Ring us, and we'll send you a new one.</p>
      ) : (
        <Sharing sharing={sharing} />
      )}
      <p className="soft">In danger, or stopped in a lane with moving traffic? Call 999 first.</p>
    </main>
  );
}

function Sharing({ sharing: { data, error, isIdle, isPending, mutate } }) {
  const outcome = OUTCOMES[data?.state];
  return (
    <>
      {(isIdle || isPending) && (
        <p className="soft">
          Press the button, then Allow. Your position is sent once, to the person taking your call.
        </p>
      )}
      {outcome && (
        <Notice tone={outcome.tone} title={outcome.title}>
          {outcome.advice}
        </Notice>
      )}
      {error && <Notice tone="danger">{error.message}</Notice>}
      {data?.state !== "found" && (
        <Button variant="primary" icon={LocateFixed} busy={isPending} onClick={() => mutate()}>
          {isPending ? "Finding you…" : isIdle ? "Share my location" : "Try again"}
        </Button>
      )}
    </>
  );
}
