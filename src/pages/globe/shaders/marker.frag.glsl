// One camera is a dot. Several are a ring, shared out by category, around their count. Live ones are solid and glow.
// Links are square.
in vec2 offset;
flat in float size;
flat in vec4 facts;
flat in vec3 arcs;
flat in vec3 writing;
uniform vec3 palette[4];
uniform sampler2D digits;
out vec4 color;

const vec3 INK = vec3(0.04, 0.06, 0.13);
const vec3 WHITE = vec3(1.0);

float inside(float edge, float reach) {
  return clamp((edge - reach) * pixelRatio + 0.5, 0.0, 1.0);
}

// The share of a full turn, clockwise from the top, to within a degree.
float turnOf(vec2 at) {
  float slope = (abs(at.x) - abs(at.y)) / (abs(at.x) + abs(at.y) + 1e-9);
  float quarter = 0.125 + slope * (0.1562 - 0.0312 * slope * slope);
  return 0.5 - sign(at.x) * (0.25 - sign(at.y) * (0.25 - quarter));
}

// The colour of the arc at this angle, blended over `softness` points.
vec3 categoryColor(float reach, float softness) {
  vec3 passed = clamp((turnOf(offset) - arcs) * (6.283 * reach / softness) + 0.5, 0.0, 1.0);
  return mix(mix(mix(palette[0], palette[1], passed.x), palette[2], passed.y), palette[3], passed.z);
}

float countCover(float count) {
  vec2 at = offset * vec2(1.0, 0.5) * writing.y + vec2(writing.x * 0.5, 0.5);
  if (at.x < 0.0 || at.x >= writing.x || at.y < 0.0 || at.y > 1.0) return 0.0;
  float worth = floor(writing.z * exp2(-3.3219281 * floor(at.x)) + 0.5);
  float digit = mod(floor((count + 0.5) / worth), 10.0);
  return texture(digits, vec2((digit + fract(at.x)) / 10.0, at.y)).a;
}

void main() {
  float reach = facts.y < -0.5 ? length(max(abs(offset) - 0.5 * size, 0.0)) + 0.62 * size : length(offset);
  bool isLive = facts.y > 0.5;
  bool isDot = facts.x < 1.5;
  vec3 tint = categoryColor(reach, 1.0 / pixelRatio + 3.0 * max(reach - size, 0.0));

  float glow = clamp(1.0 - (reach - size) / 9.0, 0.0, 1.0);
  float shadow = clamp((size + 3.0 - reach) / 3.5, 0.0, 1.0);
  color = isLive ? vec4(tint, 1.0) * (0.6 * glow * glow * glow) : vec4(INK, 1.0) * (0.3 * shadow * shadow);

  vec3 rim = isLive ? (isDot ? WHITE : tint) : tint * 0.9 + (isDot ? 0.1 : 0.01);
  vec3 core = isLive ? (isDot ? tint : WHITE) : INK;
  if (!isDot) core = mix(core, isLive ? INK : WHITE, countCover(facts.x));
  vec3 body = mix(rim, core, inside(size - (isLive && !isDot ? 3.0 : 2.2), reach));
  color = mix(color, vec4(body, 1.0), inside(size, reach));

  float ring = facts.w * inside(1.25, abs(reach - size - 6.25));
  color = mix(color, vec4(1.0), ring) * facts.z;
}
