import { DOCUMENT_LABELS } from "@recovery/common/rules/accounts";
import { countOf } from "@recovery/common/rules/typed-text";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";

import { Banner } from "@/components/banner";
import { Button } from "@/components/button";
import { Type } from "@/components/type";
import { useDocumentUploads } from "@/hooks/use-document-uploads";
import { useOperator } from "@/hooks/use-operator";
import { AccountMenu } from "@/screens/account/account-menu";
import { CameraScreen } from "@/screens/camera/camera-screen";
import { DiscardGuard } from "@/screens/frame/discard-guard";
import { ScreenFrame } from "@/screens/frame/screen-frame";
import { pickPhoto } from "@/services/photo-library";
import { sendDocuments } from "@/state/account-actions";
import { showToast } from "@/state/toast-store";

import { DocumentCard } from "./document-card";

const KINDS = Object.keys(DOCUMENT_LABELS);
const HINTS = {
  licenceFront: "All four corners, with no glare.",
  licenceBack: "The side with the categories.",
  id: "The page with your photo.",
  selfie: "Your whole face, in good light.",
};

export function DocumentsScreen() {
  const { status, rejectReason } = useOperator();
  const { uploads, upload } = useDocumentUploads();
  const [cameraKind, setCameraKind] = useState(null);
  const submission = useMutation({ mutationFn: sendDocuments });
  const isRejected = status === "rejected";
  const missing = KINDS.filter((kind) => !uploads[kind]?.mediaUrl).length;

  async function chooseFromLibrary(kind) {
    const uri = await pickPhoto().catch(() => showToast("That photo can't be opened. Try the camera."));
    if (uri) upload(kind, uri);
  }

  if (cameraKind) {
    return <DocumentCamera kind={cameraKind} onPhoto={upload} onClose={() => setCameraKind(null)} />;
  }
  return (
    <ScreenFrame
      back={isRejected}
      title="Documents"
      subtitle={isRejected ? null : "Step 2 of 2"}
      footer={
        <>
          {submission.error ? <Banner tone="danger" message={submission.error.message} /> : null}
          <Button
            size="job"
            label="Submit documents"
            busy={submission.isPending}
            disabledReason={missing ? `${countOf(missing, "more photo")} needed` : null}
            onPress={() =>
              submission.mutate(Object.fromEntries(KINDS.map((kind) => [kind, uploads[kind].mediaUrl])))
            }
          />
        </>
      }
    >
      {isRejected ? <Banner tone="warning" title="What dispatch found" message={rejectReason} /> : null}
      <Type tone="soft">Four photos, so that we can check who you are. Only dispatch staff see them.</Type>
      {KINDS.map((kind) => (
        <DocumentCard
          key={kind}
          label={DOCUMENT_LABELS[kind]}
          hint={HINTS[kind]}
          isSelfie={kind === "selfie"}
          upload={uploads[kind]}
          onCamera={() => setCameraKind(kind)}
          onLibrary={() => chooseFromLibrary(kind)}
          onRetry={() => upload(kind, uploads[kind].uri)}
        />
      ))}
      {isRejected ? <DiscardGuard when={missing < KINDS.length && submission.isIdle} /> : <AccountMenu />}
    </ScreenFrame>
  );
}

function DocumentCamera({ kind, onPhoto, onClose }) {
  return (
    <CameraScreen
      title={DOCUMENT_LABELS[kind]}
      guide={HINTS[kind]}
      facing={kind === "selfie" ? "front" : "back"}
      onClose={onClose}
      onPhoto={(uri) => {
        onPhoto(kind, uri);
        onClose();
      }}
    />
  );
}
