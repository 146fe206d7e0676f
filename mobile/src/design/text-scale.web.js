const USUAL_ROOT_SIZE = 16;

// react-native-web always reports 1, so the browser's own font size stands for the phone's setting.
export const startingTextScale = Math.max(
  1,
  parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_ROOT_SIZE,
);

export function useTextScale() {
  return startingTextScale;
}
