// Whole texts only: "Public domain, except partners' cameras" and licences with further terms allow nothing.
const OPEN_LICENCE = /^(public domain|cc0|cc[ -]by([ -]sa)?|nlod|ogl)([ -]v?\d(\.\d)?)?$/i;

/** Whether a camera's pictures may be kept: its list says so, or says nothing and its licence allows it. */
export const mayKeepFrames = ({ host, isPage, record: { keepsFrames, licence } }) =>
  Boolean(host) && !isPage && (keepsFrames ?? OPEN_LICENCE.test(licence ?? ""));
