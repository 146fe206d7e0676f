export const colours = {
  ground: "#070B14",
  groundRaised: "#0D1320",
  panel: "#121A2B",
  card: "rgba(16, 24, 41, 0.74)",
  cardStrong: "rgba(20, 31, 54, 0.92)",
  wash: "rgba(255, 255, 255, 0.06)",
  scrim: "rgba(3, 6, 12, 0.78)",
  edge: "rgba(147, 177, 255, 0.18)",
  edgeStrong: "rgba(92, 126, 255, 0.44)",
  text: "#F6F8FF",
  textSoft: "#C8D1EA",
  textMuted: "#8C99BA",
  // Light text falls to 1.5:1 on cyan, so bright fills take this.
  textOnBright: "#04060C",
  violet: "#8B5CF6",
  violetSoft: "#C7B7FF",
  blue: "#4D75FF",
  cyan: "#00E5FF",
  cyanWash: "rgba(0, 229, 255, 0.12)",
  good: "#33E7A8",
  goodWash: "rgba(51, 231, 168, 0.12)",
  warning: "#FFD166",
  warningWash: "rgba(255, 209, 102, 0.12)",
  danger: "#FF6B8A",
  dangerWash: "rgba(255, 107, 138, 0.14)",
  plate: "#FFD83D",
  mapSea: "#07101F",
  mapLand: "#101A2D",
  mapRoad: "#2C3D73",
  mapStreet: "#46578C",
  mapMainRoad: "#4563C4",
  mapSite: "#1D2946",
  mapPark: "#12292C",
  mapWater: "#0B2A47",
};

export const gradients = {
  ground: [colours.ground, "#09111F", "#101426"],
  action: [colours.violet, colours.blue, colours.cyan],
  map: [colours.mapLand, colours.mapSea],
};

export const radii = { xs: 8, sm: 12, md: 16, lg: 22, pill: 999 };

export const space = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 20, xl: 28, xxl: 36 };

export const typeSizes = { title: 28, heading: 18, body: 15, small: 13 };

// Job actions are pressed in gloves.
export const tapHeights = { control: 44, jobAction: 56 };

export const elevation = {
  card: "0 14px 38px rgba(0, 0, 0, 0.34)",
  floating: "0 18px 48px rgba(0, 0, 0, 0.42)",
};
