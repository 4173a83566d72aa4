in float across;
in float depth;
uniform float width;
uniform float shade; // The width of the dark edge that shows a pale line on snow and sand.
uniform float opacity;
uniform vec3 tint;
out vec4 color;

void main() {
  float inset = width * pixelRatio * 0.5 + 0.5 - abs(across);
  float cover = clamp(inset, 0.0, 1.0);
  float shadow = 0.3 * shade * clamp(inset + shade * pixelRatio, 0.0, 1.0);
  color = vec4(tint * cover, max(cover, shadow)) * opacity * smoothstep(0.05, 0.5, depth);
}
