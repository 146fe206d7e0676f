import { colours, fonts } from "@/design/theme";
import { isDemoServer } from "@/mock/demo-server";

const [WIDTH, HEIGHT] = [960, 720];
const CAR_BODY = "M150 470v-70q0-30 40-38l110-22 80-84q14-14 34-14h190q22 0 36 16l74 88q96 12 96 64v60z";
const CAR_WINDOWS = "M345 340l58-62q6-6 16-6h81v68zM520 340v-68h76q10 0 17 8l50 60z";

function drawSamplePhoto() {
  const canvas = Object.assign(document.createElement("canvas"), { width: WIDTH, height: HEIGHT });
  const pen = canvas.getContext("2d");
  const fill = (colour, path) => {
    pen.fillStyle = colour;
    pen.fill(new Path2D(path));
  };
  fill(colours.mapRoad, `M0 0h${WIDTH}v${HEIGHT}H0z`);
  fill(colours.mapLand, `M0 520h${WIDTH}V${HEIGHT}H0z`);
  fill(colours.blue, CAR_BODY);
  fill(colours.textSoft, CAR_WINDOWS);
  for (const x of [290, 670]) fill(colours.ground, `M${x - 56} 470a56 56 0 1 0 112 0a56 56 0 1 0-112 0`);
  Object.assign(pen, { fillStyle: colours.text, font: `64px ${fonts.heavy}`, textAlign: "center" });
  pen.fillText("Sample photo", WIDTH / 2, 170);
  return canvas.toDataURL("image/jpeg");
}

/** In the demo, a function that draws a labelled picture, so that a desk with no camera can run a job. */
export async function findSamplePhotoMaker() {
  return (await isDemoServer()) ? drawSamplePhoto : null;
}
