uniform float halo;

void main() {
  vec2 offset = (gl_FragCoord.xy - center) / radius;
  float reach = length(offset);
  float fade = max(1.0 - (reach - 1.0) / halo, 0.0);
  float glow = fade * fade * fade;
  color = vec4(SKY, 1.0) * airLightAt(dot(offset, sun.xy) / reach) * (0.36 * glow + 0.42 * glow * glow * glow * glow);
}
