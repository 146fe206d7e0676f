import { router } from "expo-router";
import Headset from "lucide-react-native/icons/headset";
import KeyRound from "lucide-react-native/icons/key-round";
import Shield from "lucide-react-native/icons/shield";
import Trash from "lucide-react-native/icons/trash";
import UserPen from "lucide-react-native/icons/user-pen";
import { StyleSheet } from "react-native";

import { Card } from "@/components/card";
import { LinkRow } from "@/components/link-row";
import { space } from "@/design/theme";

import { SignOutRow } from "./sign-out-row";

/** What an operator can do whatever the state of their account. `children` are further rows. */
export function AccountMenu({ children }) {
  return (
    <Card style={styles.menu}>
      <LinkRow
        icon={Headset}
        label="Support"
        detail="Call backs and emergencies"
        onPress={() => router.push("/support")}
      />
      <LinkRow icon={UserPen} label="Edit your details" onPress={() => router.push("/profile")} />
      <LinkRow icon={KeyRound} label="Change your sign-in" onPress={() => router.push("/credentials")} />
      {children}
      <LinkRow icon={Shield} label="Privacy" onPress={() => router.push("/privacy")} />
      <SignOutRow />
      <LinkRow
        icon={Trash}
        tone="danger"
        label="Delete account"
        onPress={() => router.push("/delete-account")}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  menu: { gap: space.xxs, paddingVertical: space.xs },
});
