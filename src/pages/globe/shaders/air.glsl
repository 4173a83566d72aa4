// What the ground and its halo share.
uniform vec3 sun; // In the viewer's axes.

const vec3 SKY = vec3(0.33, 0.62, 1.0);

// `height` is the sine of the sun's.
float airLightAt(float height) {
  return 0.3 + 0.7 * smoothstep(-0.35, 0.35, height);
}

// `haze` runs from 0 in the middle of the globe to 1 at its rim.
vec3 airAt(float haze, float height) {
  return (SKY + 0.3 * min(haze * haze, 0.5)) * airLightAt(height);
}
