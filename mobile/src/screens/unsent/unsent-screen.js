import { countOf } from "@recovery/common/rules/typed-text";
import { formatUkTime } from "@recovery/common/rules/uk-time";
import CloudCheck from "lucide-react-native/icons/cloud-check";
import { useState } from "react";
import { Image, StyleSheet } from "react-native";

import { Banner } from "@/components/banner";
import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { ConfirmSheet } from "@/components/confirm-sheet";
import { DetailRow } from "@/components/detail-row";
import { ProgressBar } from "@/components/progress-bar";
import { StateView } from "@/components/state-view";
import { Type } from "@/components/type";
import { colours, radii } from "@/design/theme";
import { ScreenFrame } from "@/screens/frame/screen-frame";
import { useHasSignal } from "@/services/signal";
import { resendPhoto } from "@/state/job/photo-actions";
import { useJobWrite } from "@/state/job/use-job-write";
import { dismissSetAside, giveUpStalled, retryStalled } from "@/state/queue";
import { useQueue } from "@/state/queue/use-queue";

const SUPPORT_LABELS = { call: "Note of your support call", callback: "Call-back request" };

function RefusedPhoto({ id, label, message, photo }) {
  const { run } = useJobWrite();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Banner tone="danger" title={label} message={message} onDismiss={() => setIsAsking(true)} />
      <Image alt={label} source={{ uri: photo.uri }} resizeMode="contain" style={styles.photo} />
      <Button
        variant="secondary"
        label="Send again"
        accessibilityLabel={`Send again: ${label}`}
        onPress={() => run(() => resendPhoto(photo.id))}
      />
      <ConfirmSheet
        danger
        visible={isAsking}
        title="Give up on this photo?"
        message="This is the only copy. It is deleted once its job is over."
        confirmLabel="Give it up"
        onConfirm={() => dismissSetAside(id)}
        onClose={() => setIsAsking(false)}
      />
    </>
  );
}

function SetAsideEntry({ id, label, message, isStalled, photo }) {
  const [isTrying, setIsTrying] = useState(false);

  async function tryNow() {
    setIsTrying(true);
    await retryStalled(id);
    setIsTrying(false);
  }

  if (photo) return <RefusedPhoto id={id} label={label} message={message} photo={photo} />;
  if (!isStalled)
    return <Banner tone="danger" title={label} message={message} onDismiss={() => dismissSetAside(id)} />;
  return (
    <>
      <Banner
        tone="warning"
        title={label}
        message={message}
        action={{ label: isTrying ? "Trying…" : "Try now", busy: isTrying, onPress: tryNow }}
      />
      <Button
        variant="quiet"
        label="Stop trying"
        accessibilityLabel={`Stop trying: ${label}`}
        onPress={() => giveUpStalled(id)}
      />
    </>
  );
}

export function UnsentScreen() {
  const { waitingWrites, waitingPhotos, uploadProgress, waitingSupport, setAside } = useQueue();
  const hasSignal = useHasSignal();
  const isWaiting = waitingWrites + waitingPhotos + waitingSupport.length > 0;
  return (
    <ScreenFrame back title="Waiting to send">
      {setAside.length ? (
        <Card title="Set aside">
          <Type variant="small" tone="soft">
            Dispatch's system hasn't taken these. Call support if one matters.
          </Type>
          {setAside.map((entry) => (
            <SetAsideEntry key={entry.id} {...entry} />
          ))}
        </Card>
      ) : null}
      {isWaiting ? (
        <Card title="Saved on this phone">
          <Type variant="small" tone="soft">
            These go by themselves, in order, whenever there is a signal.
          </Type>
          {waitingSupport.map(({ kind, at }) => (
            <DetailRow key={`${kind} ${at}`} label={SUPPORT_LABELS[kind]} value={formatUkTime(at)} />
          ))}
          {waitingWrites ? (
            <DetailRow label="Steps and reports" value={countOf(waitingWrites, "update")} />
          ) : null}
          {waitingPhotos ? <DetailRow label="Uploads" value={countOf(waitingPhotos, "photo")} /> : null}
          {waitingPhotos && hasSignal ? (
            <ProgressBar value={uploadProgress} label="Uploading a photo" />
          ) : null}
        </Card>
      ) : null}
      {isWaiting || setAside.length ? null : (
        <StateView
          tone="good"
          icon={CloudCheck}
          title="Everything has been sent"
          message="Steps and photos that you add with no signal wait here."
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  photo: { width: "100%", aspectRatio: 4 / 3, borderRadius: radii.sm, backgroundColor: colours.ground },
});
