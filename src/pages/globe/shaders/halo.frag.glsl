in vec2 offset;
uniform float halo;
out vec4 color;

void main() {
  float reach = length(offset);
  float height = dot(offset, sun.xy) / reach;
  float fade = clamp(1.0 - (reach - 1.0) / halo, 0.0, 1.0);
  float glow = fade * fade * fade;
  color = vec4(SKY, 1.0) * airLightAt(height) * (0.36 * glow + 0.42 * glow * glow * glow * glow);
  color = mix(color, vec4(airAt(1.0, height), 1.0), clamp((1.0 - reach) * radius + 0.5, 0.0, 1.0));
}
