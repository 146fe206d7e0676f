import { useActionSheet } from "@expo/react-native-action-sheet";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colours, radii, typeStyles } from "@/design/theme";

export { ActionSheetProvider as ChooserProvider } from "@expo/react-native-action-sheet";

/** Gives `choose({ title, labels, onChosen })`. `onChosen` gets the label's index, and nothing on Cancel. */
export function useChooser() {
  const { showActionSheetWithOptions } = useActionSheet();
  const insets = useSafeAreaInsets();
  return ({ title, labels, onChosen }) => {
    const sheet = {
      ...SHEET_LOOK,
      title,
      options: [...labels, "Cancel"],
      cancelButtonIndex: labels.length,
      containerStyle: { ...SHEET_LOOK.containerStyle, paddingBottom: insets.bottom },
    };
    showActionSheetWithOptions(sheet, (index) => labels[index] && onChosen(index));
  };
}

const SHEET_LOOK = {
  userInterfaceStyle: "dark",
  useModal: true,
  showSeparators: true,
  containerStyle: {
    backgroundColor: colours.panel,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
  },
  separatorStyle: { backgroundColor: colours.edge },
  titleTextStyle: { ...typeStyles.label, color: colours.textSoft },
  textStyle: { ...typeStyles.heading, color: colours.text },
};
