const TENTHS_PER_DEGREE = 36_000;

// Rounding the whole angle to tenths of a second first lets 59.96″ carry into the minutes.
function dms(degrees, positive, negative) {
  const tenths = Math.round(Math.abs(degrees) * TENTHS_PER_DEGREE);
  const whole = Math.floor(tenths / TENTHS_PER_DEGREE);
  const minutes = Math.floor((tenths % TENTHS_PER_DEGREE) / 600);
  const seconds = ((tenths % 600) / 10).toFixed(1);
  return `${whole}°${minutes}′${seconds}″${degrees < 0 && tenths > 0 ? negative : positive}`;
}

const decimal = (degrees) => (Math.round(degrees * 1e6) / 1e6 + 0).toFixed(6);

/** `style` is "decimal" (48.858222, 2.294500) or "dms" (48°51′29.6″N 2°17′40.2″E). */
export const coordinateText = ({ lat, lng }, style) =>
  style === "dms" ? `${dms(lat, "N", "S")} ${dms(lng, "E", "W")}` : `${decimal(lat)}, ${decimal(lng)}`;
