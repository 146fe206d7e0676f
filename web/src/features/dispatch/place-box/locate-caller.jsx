import { formatCoordinates } from "@recovery/common/rules/distance";
import { describePhoneNumber, readPhoneNumber } from "@recovery/common/rules/phone-numbers";
import { describeRough, isRough } from "@recovery/common/rules/rough-places";
import { useQuery } from "@tanstack/react-query";
import { LocateFixed } from "lucide-react";
import { useEffect, useEffectEvent } from "react";

import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";

import { ActionButton, CopyButton } from "../components/buttons";
import { createLocateLink, locateQuery } from "./place-queries";

const OR_SIGNS = "Or ask what signs they can see.";
const STANDINGS = {
  sending: ["info", "Texting the link…", "Their position will drop in here."],
  texted: ["info", "Link texted", "Ask them to open it and press Share my location."],
  toCopy: [
    "warning",
    "The link was not texted",
    "Copy it and send it yourself. Their position will drop in here.",
  ],
  opened: ["info", "They have opened the link", "Ask them to press Share my location, then Allow."],
  refused: [
    "warning",
    "Their phone refused to share",
    `Ask them to allow location for their browser and press Try again. ${OR_SIGNS}`,
  ],
  notFound: [
    "warning",
    "Their phone can't find itself",
    `Ask them to turn on location and press Try again. ${OR_SIGNS}`,
  ],
  vague: [
    "warning",
    "Their phone knows only roughly",
    "Ask them to turn on Precise Location and press Try again.",
  ],
  found: ["good", "The caller has shared their position"],
  lapsed: ["warning", "The link has lapsed"],
};

function standingOf({ data, error }) {
  if (error?.status === 404) return "lapsed";
  if (data.state !== "waiting") return data.state;
  return { waiting: "sending", sent: "texted" }[data.text?.status] ?? "toCopy";
}

/**
 * For a caller who doesn't know where they are. The form keeps the `link`, so that it outlives a look at
 * another page, and goes when the form is cleared.
 */
export function LocateCaller({ phone, link, onLink, pickup, onFound }) {
  const number = readPhoneNumber(phone).value;
  const mobile = number && describePhoneNumber(number).textable ? number : undefined;
  // A link texted to a mistyped number would bring a stranger's position.
  const isForCaller = link && (!link.mobile || link.mobile === mobile);
  const makeLink = (
    <ActionButton
      icon={LocateFixed}
      action={async () => onLink({ ...(await createLocateLink(mobile)), mobile })}
    >
      {mobile ? "Text a locate link" : "Make a locate link"}
    </ActionButton>
  );

  return (
    <div className="stack" data-span="full">
      {isForCaller ? (
        <LinkProgress link={link} onLink={onLink} pickup={pickup} onFound={onFound} makeLink={makeLink} />
      ) : (
        <div className="cluster">
          {makeLink}
          <span className="muted">If they don't know where they are.</span>
        </div>
      )}
    </div>
  );
}

function LinkProgress({ link, onLink, pickup, onFound, makeLink }) {
  const query = useQuery({ ...locateQuery(link.id), initialData: link });
  const standing = standingOf(query);
  const [tone, title, advice] = STANDINGS[standing] ?? STANDINGS.opened;
  const { place } = query.data;
  const hasPin = pickup?.lat != null;
  const fix = place && formatCoordinates(place);

  // Each fix drops in once, and never over an exact pin that dispatch has set.
  const take = useEffectEvent(() => {
    if (!hasPin || isRough(pickup.radiusMetres) || formatCoordinates(pickup) === link.takenFix)
      onFound(place);
    onLink({ ...link, takenFix: fix });
  });
  const newFix = standing === "found" && fix !== link.takenFix ? fix : null;
  useEffect(() => {
    if (newFix) take();
  }, [newFix]);

  const isUnused = place && !(hasPin && formatCoordinates(pickup) === fix);
  return (
    <>
      <Notice tone={tone} title={title}>
        {[
          isUnused && `${[place.address, describeRough(place.radiusMetres)].filter(Boolean).join(". ")}.`,
          advice,
        ]
          .filter(Boolean)
          .join(" ")}
      </Notice>
      {(isUnused || standing !== "found") && (
        <div className="cluster">
          {isUnused && <Button onClick={() => onFound(place)}>Use their position</Button>}
          {standing === "lapsed" ? makeLink : <CopyButton text={link.url}>Copy locate link</CopyButton>}
        </div>
      )}
    </>
  );
}
