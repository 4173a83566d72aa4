const LETTER_REGIONS = ["US", "CA", "MX", "PR", "PH", "CL", "CO", "VE", "CR", "GT", "PA", "SV", "NI", "DO", "BZ"];

/** The paper that printers hold in a region. */
export const paperFor = (regionCode) => (LETTER_REGIONS.includes(regionCode) ? "letter" : "a4");
