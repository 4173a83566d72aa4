// A quiet silhouette for each category, which cannot be taken for a camera's picture.
const DRAWINGS = {
  city: [
    "#46557f",
    "#8f9cc4",
    "M0 90V66h14V54h12v16h8V42h14v22h8V50h10V30h12v30h8V46h14v20h10V38h12v20h10v10h12V56h16v34Z",
  ],
  beach: ["#2c7a94", "#8fd0d6", "M0 90V64q10-7 20 0t20 0 20 0 20 0 20 0 20 0 20 0 20 0v26ZM104 36a11 11 0 1 0 0-.1Z"],
  mountain: ["#3d6b66", "#9cc5b4", "M0 90V72l28-26 16 14 32-36 30 34 16-12 38 30v14Z"],
  landmark: [
    "#82603f",
    "#d9b98c",
    "M0 90V76h48v-6h6V48h-6l32-20 32 20h-6v22h6v6h48v14ZM62 48v22h8V48Zm14 0v22h8V48Zm14 0v22h8V48Z",
  ],
};
const drawn = new Map();

async function draw([dark, light, outline]) {
  const { default: sharp } = await import("sharp");
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="480" height="270" viewBox="0 0 160 90">
    <linearGradient id="sky" x2="0" y2="1"><stop stop-color="${dark}"/><stop offset="1" stop-color="${light}"/></linearGradient>
    <rect width="160" height="90" fill="url(#sky)"/><path d="${outline}" fill="${dark}" fill-rule="evenodd" opacity=".7"/></svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 85 }).toBuffer();
}

export function placeholderFor(category) {
  if (!drawn.has(category)) drawn.set(category, draw(DRAWINGS[category]));
  return drawn.get(category);
}
