// What the ground and its halo share.
uniform vec3 sun; // In the viewer's axes.
out vec4 color;

const vec3 SKY = vec3(0.33, 0.62, 1.0);

// `height` is the sine of the sun's.
float airLightAt(float height) {
  return 0.3 + 0.7 * smoothstep(-0.35, 0.35, height);
}
