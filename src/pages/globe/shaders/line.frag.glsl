in float across;
in float depth;
uniform float width;
uniform float opacity;
uniform vec3 tint;
out vec4 color;

void main() {
  float cover = clamp(width * pixelRatio * 0.5 + 0.5 - abs(across), 0.0, 1.0);
  color = vec4(tint, 1.0) * opacity * cover * smoothstep(0.05, 0.5, depth);
}
