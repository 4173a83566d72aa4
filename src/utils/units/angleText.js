export const angleText = (format, degrees, decimals) => `${format.number(degrees, decimals)}°`;
