import { PUBLISHERS } from "./publishers.js";

/** What `get webcams` downloads. The first two licences cover the lists, not the cameras' pictures. */
export const OPEN_LISTS = [
  {
    name: "openstreetmap-webcams",
    url: "https://raw.githubusercontent.com/wvanderp/WebcamMap/main/data/webcams.json",
    description: "Webcams worldwide, © OpenStreetMap contributors (ODbL 1.0), collected by WebcamMap",
  },
  {
    name: "opentrafficcammap-usa",
    url: "https://raw.githubusercontent.com/AidanWelch/OpenTrafficCamMap/master/cameras/USA.json",
    description: "Road cameras in the United States, from OpenTrafficCamMap (MIT licence)",
  },
  ...PUBLISHERS.map(({ name, url, subject, credit }) => ({ name, url, description: `${subject}: ${credit}` })),
];
