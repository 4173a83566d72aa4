import { parseNumber, plainDigits } from "../units/typedSize.js";

// A rise, then what it is over: degrees have no run, and Japanese roofs rise in 寸 to the 10.
const PITCH =
  /^([\d.,]+) ?(?:(?:\/|:|in) ?([\d.,]+)|(%|寸)|°|o|deg\w*|gra[du]\w*|град\S*|stop\S*|derece|độ|度|도|डिग्री)?$/;
const RUNS = { "%": 100, 寸: 10 };

/** A roof's pitch in degrees, from "30°", "6/12", "6:12", "6 in 12" or "50%". NaN unless it is under 90°. */
export function parsePitch(text) {
  const [, rise, run, mark] =
    PITCH.exec(
      plainDigits(text)
        .toLowerCase()
        .replace(/^%([\d.,]+)$/, "$1%"),
    ) ?? [];
  if (!rise) return NaN;
  const numberIn = (digits) => parseNumber(digits.replace(",", "."), ".");
  const over = run ? numberIn(run) : RUNS[mark];
  const degrees = over === undefined ? numberIn(rise) : (Math.atan(numberIn(rise) / over) * 180) / Math.PI;
  return degrees < 90 ? degrees : NaN;
}
