// Each scene gives the SVG parts of its frame at `t`, back to front.
import {
  band,
  birds,
  box,
  cloud,
  crossing,
  disc,
  glow,
  line,
  palm,
  placed,
  repeat,
  ripples,
  sailboat,
  scatter,
  shape,
  swing,
  towers,
  wave,
} from "./drawing.js";

const parasol = (color) =>
  line("M0 0V-46", "#6b4f3a", 2.5) + shape("M-36 -40Q0 -82 36 -40Z", color) + shape("M-12 -40Q0 -82 12 -40Z", "#fff");

const surf = (t) => [
  band(0, 170, "#2f9be8", "#c9efff"),
  glow(500, 62, 24, "#fff6c9"),
  cloud(150 + 14 * swing(t), 70, 1.1),
  cloud(360 - 10 * swing(t), 105, 0.7),
  shape("M640 170V118Q590 108 548 134T440 170Z", "#4c9a7a"),
  band(168, 360, "#0a74b8", "#23c4d0", "#8fe9dc"),
  ripples(t, 176, 235, "#fff"),
  placed(310 + 36 * swing(t), 186, 0.75, sailboat("#123a5c", "#fff"), 4 * swing(t * 3)),
  wave(236, 4, 170, t * 2, "#fff", 0.22),
  wave(268 + 8 * swing(t * 2), 6, 240, -t * 2, "#fff", 0.9),
  wave(284 + 11 * swing(t * 2), 5, 310, t, "#e3c58c"),
  wave(312, 4, 640, 0.2, "#f8e1ad"),
  placed(420, 338, 1, parasol("#ff5a5f"), -8),
  placed(530, 346, 1.1, parasol("#ffb020"), 7),
  placed(70, 364, 1.1, palm(t, "#7a5538", "#1c8a55")),
  birds(t, 88, "#17496e"),
];

const sunrise = (t) => [
  band(0, 220, "#4b3a8f", "#e8638b", "#ffc978"),
  glow(270, 186, 34, "#fff1b8"),
  cloud(150 + 16 * swing(t), 84, 1, "#f7a1a8"),
  cloud(440 - 12 * swing(t), 60, 0.75, "#d987ad"),
  shape("M360 220Q400 168 440 190Q470 204 486 140Q512 70 540 130Q556 190 590 176T640 170V220Z", "#5a3572"),
  band(218, 360, "#f08a78", "#6a3f8c", "#2c2560"),
  repeat(10, (n) => {
    const width = 56 + n * 7 + 18 * swing(t * 3, n * 0.37);
    return box(270 - width / 2 + 6 * swing(t * 2, n * 0.21), 223 + n * 9, width, 3.5, "#ffe6a3", 2, 0.9 - n * 0.07);
  }),
  placed(420 + 30 * swing(t), 244, 0.8, sailboat("#2a1a45", "#3b2358"), 4 * swing(t * 3)),
  wave(312 + 5 * swing(t * 2), 4, 220, t * 2, "#ffd9d0", 0.6),
  wave(324 + 4 * swing(t * 2), 3, 330, -t, "#231640"),
  placed(64, 364, 1.25, palm(t, "#1a1030", "#1a1030")),
  birds(t, 110, "#2a1a45"),
];

const train = repeat(
  4,
  (car) =>
    box(car * 62 - 124, 0, 60, 16, "#e8eefc", 5) + repeat(5, (n) => box(car * 62 - 118 + n * 10, 4, 7, 6, "#2bb7e0")),
);

const skyline = (t) => [
  band(0, 360, "#0a0f33", "#39297a", "#d0588f"),
  repeat(40, (n) =>
    disc(scatter(n) * 640, scatter(n + 90) * 140, 1.1, "#fff", 0.6 + 0.4 * swing(t * 2, scatter(n + 7))),
  ),
  glow(520, 62, 18, "#fdf3d0"),
  towers(20, 310, 170, "#2f2768"),
  shape("M262 310Q304 210 312 52H316Q324 210 366 310H344Q314 240 284 310Z", "#ff7a3d"),
  box(296, 176, 36, 13, "#fff2d6", 3) + box(305, 116, 18, 8, "#fff2d6", 3),
  disc(314, 50, 5, "#ff4d5e", 0.55 + 0.45 * swing(t * 4)),
  towers(68, 310, 115, "#15143d", (luck) => (luck + 0.03 * swing(t, luck * 9) > 0.55 ? "#ffd57a" : null)),
  box(0, 308, 640, 52, "#0b0b24"),
  placed(crossing(t, 130), 286, 1, train),
  box(0, 302, 640, 7, "#44447e"),
  repeat(5, (n) => box(crossing(t + n * 0.2 + scatter(n) * 0.1, 30), 326, 24, 4, "#fff3c4", 2)),
  repeat(5, (n) => box(crossing(-t + n * 0.2 + scatter(n + 5) * 0.1, 30), 342, 24, 4, "#ff4d5e", 2)),
];

const ferry =
  shape("M-120 16H-60V20H-130Z", "#fff", 0.6) +
  shape("M-66 0H70L58 20H-60Z", "#f47b20") +
  box(-52, -16, 104, 16, "#ffa04d", 3) +
  box(-30, -27, 60, 11, "#fff", 3) +
  box(-5, -40, 10, 13, "#22364f") +
  repeat(8, (n) => box(n * 12 - 46, -12, 8, 7, "#22364f"));

const harbor = (t) => [
  band(0, 250, "#4aa3ec", "#d8eefc", "#ffeccf"),
  cloud(120 + 16 * swing(t), 62, 1),
  cloud(520 - 14 * swing(t), 78, 1.25),
  towers(9, 246, 150, "#9dbbd8"),
  shape("M316 246L324 72H346L354 246Z", "#5f8fc0") +
    shape("M335 72L354 246H316Z", "#86b3dd") +
    line("M335 72V34", "#5f8fc0", 2),
  towers(51, 246, 112, "#41658f", (luck) => (luck > 0.3 ? "#b9d8f2" : null)),
  band(246, 360, "#3d86b8", "#14466f"),
  box(0, 242, 640, 6, "#2f6b55"),
  ripples(t, 254, 356, "#d8eefc"),
  placed(500 - 26 * swing(t), 268, 0.6, sailboat("#fff", "#fff"), 4 * swing(t * 3)),
  placed(crossing(t, 135), 300 + 1.5 * swing(t * 5), 1, ferry),
  birds(t + 0.4, 92, "#22364f"),
];

const fir = shape("M0 -64L15 -34H8L22 -8H-22L-8 -34H-15Z", "#17493f") + box(-3, -8, 6, 10, "#4a3526");
const gondola =
  line("M0 0V16", "#27364a", 2.5) + box(-17, 16, 34, 28, "#e5383b", 7) + box(-12, 21, 24, 10, "#d8eefc", 2);

const peak = (t) => [
  band(0, 360, "#1f6fd0", "#a8d8fa", "#fff"),
  glow(540, 56, 20, "#fffbe6"),
  shape("M0 250L70 168L130 214L190 180L300 260L470 170L530 206L590 160L640 200V360H0Z", "#a9c6e8"),
  shape("M140 310L258 176L296 70L326 44L346 92L378 178L510 310Z", "#f6faff"),
  shape("M326 44L346 92L378 178L510 310H340L350 228L318 168L330 110Z", "#7f9fcb"),
  shape("M296 110L306 150L280 196L284 160ZM250 210L262 240L216 270Z", "#b9cde8"),
  cloud(410 + 26 * swing(t), 128, 0.9),
  cloud(190 - 22 * swing(t), 150, 0.7),
  wave(292, 14, 560, 0.1, "#dbe9f9") + wave(324, 12, 700, 0.6, "#fff"),
  repeat(12, (n) => placed(n < 6 ? n * 30 : 300 + n * 30, 326 + 30 * scatter(n), 0.7 + 0.5 * scatter(n + 3), fir)),
  line("M0 250L640 122", "#27364a", 1.6),
  repeat(2, (n) => {
    const x = crossing((t + n) / 2, 30);
    return placed(x, 250 - x / 5, 1, gondola, 3 * swing(t * 2));
  }),
];

const sail =
  line("M0 0V-84", "#3b2a20", 3) +
  box(2, -84, 17, 66, "#fdf6e7") +
  repeat(6, (n) => line(`M2 ${n * 12 - 80}h17`, "#8a6b52", 1));
const windmill = (turn) =>
  shape("M-34 0L-18 -96H18L34 0Z", "#6b4a38") +
  shape("M6 -96H18L34 0H12Z", "#523728") +
  shape("M-22 -94Q0 -132 22 -94Z", "#33302e") +
  box(-7, -24, 14, 24, "#f3e9d2", 3) +
  repeat(4, (n) => placed(0, -100, 1, sail, n * 90 - turn * 360)) +
  disc(0, -100, 5, "#c9352b");

const windmills = (t) => [
  band(0, 250, "#5aa9e6", "#cfe8f7", "#ffe9bd"),
  glow(90, 170, 22, "#fff7d6"),
  cloud(190 + 18 * swing(t), 70, 1.2),
  cloud(560 - 14 * swing(t), 56, 0.8),
  band(240, 360, "#8cc152", "#3f8a3a"),
  shape("M150 240H196Q230 290 360 360H30Q160 290 150 240Z", "#9fd0ef"),
  placed(236, 244, 0.42, windmill(t + 0.1)),
  placed(320, 256, 0.68, windmill(t + 0.04)),
  placed(480, 296, 1.25, windmill(t)),
  repeat(36, (n) => {
    const [x, y] = [370 + scatter(n) * 270, 318 + n];
    return (
      line(`M${x} ${y}v14`, "#256b2c", 1.5) + box(x - 4, y - 8, 8, 10, ["#e5383b", "#ffd23f", "#ff8fb1"][n % 3], 3)
    );
  }),
  birds(t, 104, "#33475b"),
];

export const SCENES = { surf, sunrise, skyline, harbor, peak, windmills };
