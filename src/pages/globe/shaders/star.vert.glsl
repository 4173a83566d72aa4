in vec3 position;
in float brightness;
out float light;

void main() {
  // Stars are behind the globe and far away, so they drift against its turn.
  vec3 seen = axes * position;
  light = brightness;
  gl_PointSize = (1.6 + 1.4 * brightness) * pixelRatio;
  gl_Position = seen.z < -0.1 ? clipOf(center - seen.xy / seen.z * 0.6 * max(screen.x, screen.y)) : vec4(2.0, 2.0, 2.0, 1.0);
}
