// The web bundle holds these settings of app.config.js, so a change to one makes every cached build stale.
const NAMES = ["BACKEND_URL", "GOOGLE_MAPS_KEY", "GOOGLE_TILES_URL", "PRIVACY_URL", "TERMS_URL"];

module.exports = NAMES.map((name) => process.env[name]);
