import { HANDOVER_CODE, PHOTO_LIMITS } from "@recovery/common/rules/job-steps";
import { formatCountdown } from "@recovery/common/rules/time-spans";
import { stepSchema } from "@recovery/common/schemas/operator-jobs";
import { useLocalSearchParams } from "expo-router";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Lock from "lucide-react-native/icons/lock";
import { useState } from "react";
import { StyleSheet } from "react-native";

import { Banner } from "@/components/banner";
import { ChoiceGroup } from "@/components/choice-group";
import { TextField } from "@/components/text-field";
import { Type } from "@/components/type";
import { fonts, space, textScaleFor, typeSizes } from "@/design/theme";
import { CameraScreen } from "@/screens/camera/camera-screen";
import { JobPhotoGrid } from "@/screens/camera/job-photo-grid";
import { useStagePhotos } from "@/screens/camera/use-stage-photos";
import { ContactBar } from "@/screens/contact/contact-bar";
import { ContactExtras } from "@/screens/contact/contact-extras";
import { NoAnswerStrip } from "@/screens/contact/no-answer-strip";
import { FormFailure, FormField, useSchemaForm } from "@/screens/frame/form";
import { ScreenFrame } from "@/screens/frame/screen-frame";
import { StepButton } from "@/screens/job/step-button";
import { returnToJob, useJobInHand } from "@/screens/job/use-job-in-hand";
import { feelSuccess } from "@/services/haptics";
import { useHasSignal } from "@/services/signal";
import { deliverWithPhotos } from "@/state/job/job-actions";
import { useHandoverCode } from "@/state/job/use-handover-code";

const METHODS = { code: "Code", photo: "Photo" };
const FINISHES = { delivered: "Vehicle delivered", fixed: "Fixed at the roadside" };
const CODE_SIZE = typeSizes.title * 1.5;
const recipientSchema = stepSchema.pick({ recipientName: true });

export function DeliverScreen() {
  const job = useJobInHand();
  const params = useLocalSearchParams();
  if (!job) return null;
  // Before Loaded, the only way to Delivered is after the fact.
  return <Deliver job={job} retroactive={params.retroactive === "1" || job.status !== "loaded"} />;
}

function Deliver({ job, retroactive }) {
  const hasSignal = useHasSignal();
  const [finish, setFinish] = useState("delivered");
  const fixedAtRoadside = retroactive && finish === "fixed";
  const details = { retroactive, fixedAtRoadside };
  const entry = useHandoverCode(job, details);
  const { photos, grid, camera } = useStagePhotos(job, "delivery");
  const [chosen, setChosen] = useState(null);
  const form = useSchemaForm({
    schema: recipientSchema,
    defaultValues: { recipientName: "" },
    onSubmit: ({ recipientName }) => deliverWithPhotos({ ...details, recipientName }).then(feelSuccess),
  });
  if (camera) return <CameraScreen {...camera} />;

  const canUseCode = hasSignal && !entry.lockedMillis;
  // A signal that comes back, or a lock that lifts, doesn't take away a photo delivery that is under way.
  const method = canUseCode ? (chosen ?? (photos.length ? "photo" : "code")) : "photo";
  const step =
    method === "code"
      ? {
          busy: entry.busy,
          disabledReason: entry.isComplete ? null : "Enter the code",
          onPress: entry.submit,
        }
      : { busy: form.busy, disabledReason: photos.length ? null : "Take a photo", onPress: form.submit };

  return (
    <ScreenFrame
      back={returnToJob}
      title={retroactive ? "Job already done?" : "Deliver"}
      subtitle={job.registration}
      footer={
        <>
          {entry.isSlow ? (
            <Banner
              icon={CloudOff}
              title="Still checking the code"
              message="The signal is weak. Wait, or choose Photo."
            />
          ) : null}
          <ContactBar job={job}>
            <StepButton label={fixedAtRoadside ? "Fixed" : "Delivered"} {...step} />
          </ContactBar>
        </>
      }
    >
      {retroactive ? (
        <ChoiceGroup
          label="How did it end?"
          options={FINISHES}
          value={finish}
          hint="This finishes the job without its other steps. You are paid as usual."
          onChange={setFinish}
        />
      ) : (
        <NoAnswerStrip job={job} />
      )}
      {canUseCode ? (
        <ChoiceGroup
          label={fixedAtRoadside ? "Confirm it with" : "Confirm delivery with"}
          options={METHODS}
          value={method}
          onChange={setChosen}
        />
      ) : (
        <WhyNoCode lockedMillis={entry.lockedMillis} />
      )}
      {method === "code" ? (
        <TextField
          label="Handover code"
          hint={`Ask the customer for the ${HANDOVER_CODE.length} digits in their text or on their tracking page.`}
          error={entry.error}
          value={entry.code}
          inputMode="numeric"
          autoComplete="off"
          placeholder="····"
          maxFontSizeMultiplier={textScaleFor(CODE_SIZE)}
          onChangeText={entry.type}
          onSubmitEditing={() => entry.isComplete && entry.submit()}
          style={styles.code}
        />
      ) : (
        <>
          <Type tone="soft">
            Take {PHOTO_LIMITS.delivery.min} to {PHOTO_LIMITS.delivery.max} photos of the vehicle{" "}
            {fixedAtRoadside ? "as it is now" : "where you have left it"}.
          </Type>
          <JobPhotoGrid {...grid} />
          <FormField
            form={form}
            name="recipientName"
            label={fixedAtRoadside ? "Left with (optional)" : "Recipient name (optional)"}
            autoCapitalize="words"
            autoComplete="off"
          />
          <FormFailure form={form} />
        </>
      )}
      <ContactExtras job={job} />
    </ScreenFrame>
  );
}

function WhyNoCode({ lockedMillis }) {
  if (!lockedMillis) {
    return <Banner icon={CloudOff} title="The code needs a signal" message="Use a photo instead." />;
  }
  return (
    <>
      <Banner
        tone="danger"
        icon={Lock}
        title="Code entry is locked"
        message={`${HANDOVER_CODE.attempts} wrong codes were entered. Use a photo instead.`}
      />
      <Type variant="small" tone="muted">
        The code can be tried again in {formatCountdown(lockedMillis)}.
      </Type>
    </>
  );
}

const styles = StyleSheet.create({
  code: {
    minHeight: 76,
    fontFamily: fonts.heavy,
    fontSize: CODE_SIZE,
    letterSpacing: space.md,
    textAlign: "center",
  },
});
