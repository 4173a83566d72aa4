// expo-location takes the browser's watch ids to be its own, and drops every reading once the two counts differ.
export function watchReadings(onReading) {
  const id = navigator.geolocation.watchPosition(onReading, null, { enableHighAccuracy: true });
  return () => navigator.geolocation.clearWatch(id);
}
