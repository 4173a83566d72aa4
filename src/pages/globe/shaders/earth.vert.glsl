in vec3 position;
uniform float halo;

void main() {
  gl_Position = clipOf(clamp(center + position.xy * radius * (1.0 + halo), vec2(0.0), screen));
}
