// Draws and encodes the sample cameras: `node scripts/sampleCameras/encode.js`. It needs ffmpeg with libx264.
// The results are committed, so that running the app needs neither.
import { spawn } from "node:child_process";
import { once } from "node:events";
import { pipeline } from "node:stream/promises";
import sharp from "sharp";
import { sampleFile, SEGMENT_SECONDS } from "../../server/webcams/samples/cameras.js";
import { box, HEIGHT, WIDTH } from "./drawing.js";
import { SCENES } from "./scenes.js";

const FPS = 24;
const SEGMENT_FRAMES = FPS * SEGMENT_SECONDS;
const LOOP_FRAMES = SEGMENT_FRAMES * 4;
const LABEL =
  box(552, 326, 76, 22, "#000", 11, 0.55) +
  '<text x="590" y="341.5" text-anchor="middle" font-family="sans-serif" font-weight="bold" font-size="12" fill="#fff">SAMPLE</text>';

const ENCODING = `-v error -y -f rawvideo -pix_fmt rgba -s ${WIDTH}x${HEIGHT} -r ${FPS} -i pipe:0
  -vf scale=out_color_matrix=bt709 -colorspace bt709 -color_primaries bt709 -color_trc bt709
  -c:v libx264 -preset slow -tune animation -profile:v main -level 3.0 -pix_fmt yuv420p -crf 24
  -bf 0 -g ${SEGMENT_FRAMES} -sc_threshold 0 -movflags frag_keyframe+empty_moov+default_base_moof+skip_trailer`;

function frameAt(draw, t) {
  const parts = [...draw(t), LABEL].join("");
  return sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">${parts}</svg>`),
  );
}

async function* framesOf(draw) {
  for (let frame = 0; frame < LOOP_FRAMES; frame++)
    yield frameAt(draw, frame / LOOP_FRAMES)
      .raw()
      .toBuffer();
}

async function encode([scene, draw]) {
  await frameAt(draw, 0.4).jpeg({ quality: 82, mozjpeg: true }).toFile(sampleFile(scene, "jpg"));
  const args = [...ENCODING.split(/\s+/), sampleFile(scene, "mp4")];
  const ffmpeg = spawn("ffmpeg", args, { stdio: ["pipe", "inherit", "inherit"] });
  const [[code]] = await Promise.all([once(ffmpeg, "exit"), pipeline(framesOf(draw), ffmpeg.stdin)]);
  if (code !== 0) throw new Error(`ffmpeg could not encode ${scene}`);
}

await Promise.all(Object.entries(SCENES).map(encode));
