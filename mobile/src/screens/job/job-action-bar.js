import { router } from "expo-router";
import Camera from "lucide-react-native/icons/camera";
import Navigation from "lucide-react-native/icons/navigation";
import { StyleSheet, View } from "react-native";

import { whyStepRefused } from "@recovery/common/rules/job-steps";

import { Button } from "@/components/button";
import { SquareButton } from "@/components/square-button";
import { useIsTextLarge } from "@/design/large-text";
import { space } from "@/design/theme";
import { useNavigate } from "@/hooks/use-navigate";
import { ContactBar } from "@/screens/contact/contact-bar";
import { NextStep } from "@/screens/job/next-step";

/** Pinned under Active job and the full-screen map, so that each button is always in the same place. */
export function JobActionBar({ job }) {
  return (
    <ContactBar job={job} lead={<LeadButtons job={job} />}>
      <NextStep job={job} />
    </ContactBar>
  );
}

function LeadButtons({ job }) {
  const { navigate } = useNavigate(job);
  const isTextLarge = useIsTextLarge();
  if (job.status !== "arrived") {
    if (isTextLarge) return <SquareButton icon={Navigation} label="Navigate" onPress={navigate} />;
    return <Button variant="secondary" size="job" icon={Navigation} label="Navigate" onPress={navigate} />;
  }
  // Beside the vehicle, the photos are the thing to do.
  const needsPhotos = Boolean(whyStepRefused(job, { status: "loaded" }));
  return (
    <View style={styles.pair}>
      <SquareButton icon={Navigation} label="Navigate" onPress={navigate} style={styles.navigate} />
      <Button
        variant={needsPhotos ? "primary" : "secondary"}
        size="job"
        icon={isTextLarge ? undefined : Camera}
        label="Load photos"
        onPress={() => router.navigate("/job/load-photos")}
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
