import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import { useState } from "react";

import { IconButton } from "./icon-button";
import { TextField } from "./text-field";

export function PasswordField({ label = "Password", isNew = false, ...fieldProps }) {
  const [isShown, setShown] = useState(false);
  return (
    <TextField
      label={label}
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? "new-password" : "current-password"}
      trailing={
        <IconButton
          bare
          icon={isShown ? EyeOff : Eye}
          accessibilityLabel={isShown ? "Hide what you typed" : "Show what you typed"}
          onPress={() => setShown(!isShown)}
        />
      }
      {...fieldProps}
    />
  );
}
