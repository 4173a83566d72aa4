/** A fix's height above sea level, or null. iOS gives just that, and a browser does not say what it measures from. */
export const altitudeOf = ({ altitudeM }) => altitudeM;
