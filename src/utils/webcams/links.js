/** The phone app claims this path on its backend's host. Anywhere else, the backend leads on to `/?camera=ID`. */
export const linkTo = (id, origin) => `${origin.replace(/\/$/, "")}/camera/${encodeURIComponent(id)}`;

/** The id of the camera that a link opens, or undefined. */
export const linkedCameraId = (url) => /(?:\/camera\/|[?&]camera=)([\w-]{1,100})\/?(?:$|[?&#])/.exec(url ?? "")?.[1];
