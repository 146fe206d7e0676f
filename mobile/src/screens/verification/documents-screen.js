import {
  DOCUMENT_KINDS,
  DOCUMENT_LABELS,
  documentsToSend,
  isAskedForDocuments,
} from "@recovery/common/rules/accounts";
import { countOf } from "@recovery/common/rules/typed-text";
import { useState } from "react";

import { Banner } from "@/components/banner";
import { Button } from "@/components/button";
import { Type } from "@/components/type";
import { AccountMenu } from "@/screens/account/account-menu";
import { CameraScreen } from "@/screens/camera/camera-screen";
import { ScreenFrame } from "@/screens/frame/screen-frame";
import { pickPhoto } from "@/services/photo-picker";
import { useDocumentUploads } from "@/state/session/document-uploads";
import { useOperator } from "@/state/session/session-store";
import { flashToast } from "@/state/toast-store";

import { DocumentCard } from "./document-card";

const HINTS = {
  licenceFront: "All four corners, with no glare.",
  licenceBack: "The side with the categories.",
  id: "The page with your photo.",
  selfie: "Your whole face, in good light.",
};

function whyNotReady(kinds, uploads) {
  const missing = kinds.filter((kind) => !uploads[kind]?.mediaUrl);
  if (!missing.length) return null;
  const areOnTheirWay = missing.every((kind) => uploads[kind] && !uploads[kind].error);
  return areOnTheirWay ? "Still uploading" : `${countOf(missing.length, "more photo")} needed`;
}

export function DocumentsScreen() {
  const operator = useOperator();
  const { id, rejectReason } = operator;
  const kinds = documentsToSend(operator);
  const { uploads, upload, submission } = useDocumentUploads(id, kinds);
  const [cameraKind, setCameraKind] = useState(null);
  const isAskedAgain = isAskedForDocuments(operator);

  async function chooseFromLibrary(kind) {
    const uri = await pickPhoto().catch(() => flashToast("That photo can't be opened. Try the camera."));
    if (uri) upload(kind, uri);
  }

  if (cameraKind) {
    return <DocumentCamera kind={cameraKind} onPhoto={upload} onClose={() => setCameraKind(null)} />;
  }
  return (
    <ScreenFrame
      back={isAskedAgain}
      title="Documents"
      subtitle={isAskedAgain ? null : "Step 2 of 2"}
      footer={
        <>
          {submission.error ? <Banner tone="danger" message={submission.error.message} /> : null}
          <Button
            size="job"
            label="Submit documents"
            busy={submission.isPending}
            disabledReason={whyNotReady(kinds, uploads)}
            onPress={() => submission.mutate()}
          />
        </>
      }
    >
      {isAskedAgain ? <Banner tone="warning" title="What dispatch found" message={rejectReason} /> : null}
      <Type tone="soft">
        {kinds.length < DOCUMENT_KINDS.length
          ? "Your other photos are kept."
          : "Four photos, so that we can check who you are."}{" "}
        Only dispatch staff see them.
      </Type>
      {kinds.map((kind) => (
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
      {isAskedAgain ? null : <AccountMenu />}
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
