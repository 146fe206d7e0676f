import { whyStepRefused } from "@recovery/common/rules/job-steps";
import { isRough } from "@recovery/common/rules/rough-places";
import { router } from "expo-router";
import Camera from "lucide-react-native/icons/camera";
import Navigation from "lucide-react-native/icons/navigation";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/button";
import { SquareButton } from "@/components/square-button";
import { useIsTextLarge } from "@/design/large-text";
import { space } from "@/design/theme";
import { ContactBar } from "@/screens/contact/contact-bar";
import { ContactExtras } from "@/screens/contact/contact-extras";
import { NextStep } from "@/screens/job/next-step";
import { StepButton } from "@/screens/job/step-button";
import { describeTarget } from "@/state/job/job-places";
import { useNavigate } from "@/state/job/use-navigate";

const LOAD_PHOTOS = { label: "Load photos", onPress: () => router.navigate("/job/load-photos") };

const needsPhotos = (job) => job.status === "arrived" && Boolean(whyStepRefused(job, { status: "loaded" }));

/** Pinned under Active job and the full-screen map, so that each button is always in the same place. */
export function JobActionBar({ job }) {
  // Large text has room for one wide button, so it is the one that can be pressed.
  const photosComeFirst = useIsTextLarge() && needsPhotos(job);
  return (
    <ContactBar job={job} lead={<LeadButtons job={job} />}>
      {photosComeFirst ? <StepButton {...LOAD_PHOTOS} /> : <NextStep job={job} />}
    </ContactBar>
  );
}

/** What the bar has no room for in large text, for the screen to show in its content. */
export function JobActionExtras({ job }) {
  const canAddPhotos = job.status === "arrived" && !needsPhotos(job);
  return (
    <ContactExtras job={job}>
      {canAddPhotos ? <Button variant="secondary" size="job" {...LOAD_PHOTOS} /> : null}
    </ContactExtras>
  );
}

function LeadButtons({ job }) {
  const { navigate } = useNavigate(job);
  const name = isRough(describeTarget(job).radiusMetres) ? "Navigate (rough)" : "Navigate";
  const navigation = { icon: Navigation, label: "Navigate", accessibilityLabel: name, onPress: navigate };
  if (useIsTextLarge()) return <SquareButton {...navigation} />;
  if (job.status !== "arrived") return <Button variant="secondary" size="job" {...navigation} label={name} />;
  // Beside the vehicle, the photos are the thing to do.
  return (
    <View style={styles.pair}>
      <SquareButton {...navigation} style={styles.navigate} />
      <Button
        variant={needsPhotos(job) ? "primary" : "secondary"}
        size="job"
        icon={Camera}
        {...LOAD_PHOTOS}
        style={styles.photos}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: "row", gap: space.xs },
  navigate: { paddingHorizontal: space.xs },
  photos: { flex: 1 },
});
