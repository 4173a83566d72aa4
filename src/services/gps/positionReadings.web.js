export const REPORTS_STANDING_STILL = false;

// expo-location takes the browser's watch ids to be its own, and drops every reading once the two counts differ.
export function watchReadings(onReading, onError) {
  const id = navigator.geolocation.watchPosition(onReading, onError, { enableHighAccuracy: true });
  return () => navigator.geolocation.clearWatch(id);
}
