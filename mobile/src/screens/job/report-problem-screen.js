import { handBackNeedsReport, PROBLEM_LABELS, PROBLEM_TEXT_MAX } from "@recovery/common/rules/job-steps";
import { problemSchema } from "@recovery/common/schemas/operator-jobs";
import { useLocalSearchParams } from "expo-router";
import Camera from "lucide-react-native/icons/camera";
import { useRef, useState } from "react";
import { useWatch } from "react-hook-form";
import { Image, StyleSheet, View } from "react-native";

import { Button } from "@/components/button";
import { ChoiceGroup } from "@/components/choice-group";
import { radii, space, tapHeights } from "@/design/theme";
import { CameraScreen } from "@/screens/camera/camera-screen";
import { guideAt } from "@/screens/camera/photo-guides";
import { DiscardGuard } from "@/screens/frame/discard-guard";
import { FormChoice, FormFailure, FormField, useSchemaForm } from "@/screens/frame/form";
import { ScreenFrame } from "@/screens/frame/screen-frame";
import { StepButton } from "@/screens/job/step-button";
import { returnToJob, useJobInHand } from "@/screens/job/use-job-in-hand";
import { useHasSignal } from "@/services/signal";
import { reportProblem, WRITE_REPORT } from "@/state/job/job-actions";
import { addPhoto } from "@/state/job/photo-actions";
import { flashToast } from "@/state/toast-store";

const OUTCOMES = { keep: "Keep the job", handBack: "Hand it back" };

const schemaFor = (job) =>
  problemSchema.refine(({ handBack, text }) => text || !(handBack && handBackNeedsReport(job.status)), {
    path: ["text"],
    error: WRITE_REPORT,
  });

function valuesFrom({ category, text, handBack }) {
  return {
    category: Object.hasOwn(PROBLEM_LABELS, String(category)) ? category : null,
    text: String(text ?? "").slice(0, PROBLEM_TEXT_MAX),
    handBack: handBack === "1",
  };
}

export function ReportProblemScreen() {
  const job = useJobInHand();
  const params = useLocalSearchParams();
  return job ? <ReportProblem job={job} initialValues={valuesFrom(params)} /> : null;
}

function ReportProblem({ job, initialValues }) {
  const [photoUri, setPhotoUri] = useState(null);
  const [isInCamera, setIsInCamera] = useState(false);
  const hasSignal = useHasSignal();
  // Kept, so that trying again after a failed save doesn't add the photo twice.
  const photoIds = useRef({});

  async function send({ category, text, handBack }) {
    if (photoUri) photoIds.current[photoUri] ??= await addPhoto({ stage: "problem", uri: photoUri });
    await reportProblem({ category, text, handBack, photoId: photoIds.current[photoUri] });
    // A hand-back ends the job, and its ending takes this screen's place.
    if (handBack) return;
    // The queue says "Problem reported" once the server has it.
    flashToast(hasSignal ? "Sending your report…" : "Report saved, but not sent yet");
    returnToJob();
  }

  const form = useSchemaForm({ schema: schemaFor(job), defaultValues: initialValues, onSubmit: send });
  const { handBack, text } = useWatch({ control: form.control });
  const needsText = handBack && handBackNeedsReport(job.status);

  function keepPhoto(uri) {
    setPhotoUri(uri);
    setIsInCamera(false);
  }

  if (isInCamera) {
    const { label, prompt } = guideAt("problem", 0);
    return (
      <CameraScreen title={label} guide={prompt} onPhoto={keepPhoto} onClose={() => setIsInCamera(false)} />
    );
  }
  return (
    <ScreenFrame
      back={returnToJob}
      title={initialValues.handBack ? "Hand back" : "Report problem"}
      subtitle={job.registration}
      footer={
        <>
          <FormFailure form={form} />
          <StepButton
            label={handBack ? "Hand back job" : "Send report"}
            variant={handBack ? "danger" : "primary"}
            busy={form.busy}
            onPress={form.submit}
          />
        </>
      }
    >
      <FormChoice form={form} name="category" label="What is the problem?" options={PROBLEM_LABELS} />
      <ChoiceGroup
        label="What happens to the job?"
        options={OUTCOMES}
        value={handBack ? "handBack" : "keep"}
        hint={handBack ? "It goes to another driver, and you earn nothing for it." : null}
        onChange={(outcome) => form.setValue("handBack", outcome === "handBack")}
      />
      <FormField
        form={form}
        name="text"
        label={needsText ? "Details" : "Details (optional)"}
        hint={needsText && !text ? WRITE_REPORT : `${text.length} of ${PROBLEM_TEXT_MAX} characters`}
        multiline
        maxLength={PROBLEM_TEXT_MAX}
      />
      {photoUri ? (
        <View style={styles.photoRow}>
          <Image alt="Photo of the problem" source={{ uri: photoUri }} style={styles.photo} />
          <Button
            variant="secondary"
            label="Remove photo"
            onPress={() => setPhotoUri(null)}
            style={styles.remove}
          />
        </View>
      ) : (
        <Button variant="secondary" icon={Camera} label="Add a photo" onPress={() => setIsInCamera(true)} />
      )}
      <DiscardGuard when={!form.busy && (text !== initialValues.text || Boolean(photoUri))} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  photoRow: { flexDirection: "row", gap: space.xs },
  photo: { width: 76, height: tapHeights.jobAction, borderRadius: radii.sm },
  remove: { flex: 1 },
});
