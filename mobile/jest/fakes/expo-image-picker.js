export const launchImageLibraryAsync = jest.fn(async () => ({
  canceled: false,
  assets: [{ uri: "file:///cache/from-the-library.heic" }],
}));
