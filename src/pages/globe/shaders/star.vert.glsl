in vec4 star; // Its direction and brightness.
out float light;

void main() {
  // Stars are behind the globe and far away, so they drift against its turn. Each also stands for its opposite.
  vec3 seen = axes * star.xyz;
  vec2 offset = -seen.xy / seen.z * 0.6 * max(screen.x, screen.y);
  light = star.w;
  gl_PointSize = (1.6 + 1.4 * light) * pixelRatio;
  gl_Position = abs(seen.z) > 0.1 && length(offset) > radius ? clipOf(center + offset) : vec4(2.0, 2.0, 2.0, 1.0);
}
