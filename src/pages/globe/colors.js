/** Red, green and blue from 0 to 1, for a colour such as "#070B18". */
export const channelsOf = (color) => [1, 3, 5].map((at) => parseInt(color.slice(at, at + 2), 16) / 255);
