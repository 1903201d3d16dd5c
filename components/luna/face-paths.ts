/** The SVG paths of Luna's face in a 100 x 100 view box. The app icon uses them too. */
export const facePaths = {
  openEyes: "M35.5 39.5v8M64.5 39.5v8",
  smilingEyes: "M27.5 46q8-13 16 0M56.5 46q8-13 16 0",
  smile: "M41 62q9 8 18 0",
  frown: "M42.5 68q7.5-6 15 0",
  openMouth: "M39.5 58h21q2 0 2 2v2a12.5 12.5 0 0 1-25 0v-2q0-2 2-2z",
};
