import { router } from "expo-router";
import CircleCheckBig from "lucide-react-native/icons/circle-check-big";
import Headset from "lucide-react-native/icons/headset";
import House from "lucide-react-native/icons/house";
import Menu from "lucide-react-native/icons/menu";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import Undo2 from "lucide-react-native/icons/undo-2";
import { useState } from "react";

import { Button } from "@/components/button";
import { IconButton } from "@/components/icon-button";
import { Sheet } from "@/components/sheet";

export function JobMenu({ job }) {
  const [isOpen, setIsOpen] = useState(false);
  // Once loaded, no step is left to skip, so it is an ordinary delivery.
  const alreadyDone = job.status === "loaded" ? "/job/deliver" : "/job/deliver?retroactive=1";
  const items = [
    { label: "Report problem", icon: TriangleAlert, open: () => router.navigate("/job/report") },
    { label: "Hand back", icon: Undo2, open: () => router.navigate("/job/report?handBack=1") },
    { label: "Job already done?", icon: CircleCheckBig, open: () => router.navigate(alreadyDone) },
    { label: "Support", icon: Headset, open: () => router.navigate("/support") },
    { label: "Home", icon: House, open: () => router.dismissTo("/") },
  ];
  return (
    <>
      <IconButton icon={Menu} accessibilityLabel="Job menu" onPress={() => setIsOpen(true)} />
      <Sheet visible={isOpen} title={`Job ${job.reference}`} onClose={() => setIsOpen(false)}>
        {items.map(({ open, ...item }) => (
          <Button
            key={item.label}
            asMenuItem
            variant="secondary"
            size="job"
            onPress={() => {
              setIsOpen(false);
              open();
            }}
            {...item}
          />
        ))}
      </Sheet>
    </>
  );
}
