export const launchImageLibraryAsync = jest.fn(async () => ({
  canceled: false,
  assets: [{ uri: "file:///cache/from-the-library.heic" }],
}));

export const launchCameraAsync = jest.fn(async () => ({
  canceled: false,
  assets: [{ uri: "file:///cache/from-the-camera-app.jpg" }],
}));
