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

const float LOG2_10 = 3.3219281;
const vec3 INK = vec3(0.04, 0.06, 0.13);
const vec3 WHITE = vec3(1.0);

void paint(vec3 tint, float cover) {
  color = mix(color, vec4(tint, 1.0), cover);
}

float inside(float edge, float reach) {
  return clamp((edge - reach) * pixelRatio + 0.5, 0.0, 1.0);
}

// The colour of the arc at this angle, blended over `softness` points.
vec3 categoryColor(float reach, float softness) {
  float turn = anglesOf(-offset.xx, offset.yy).x / (2.0 * PI) + 0.5;
  vec3 passed = clamp((turn - arcs) * 2.0 * PI * reach / softness + 0.5, 0.0, 1.0);
  passed = mix(passed, vec3(1.0), step(arcs, vec3(0.0))) * step(arcs, vec3(0.9999));
  return mix(mix(mix(palette[0], palette[1], passed.x), palette[2], passed.y), palette[3], passed.z);
}

float countCover(float count) {
  float places = writing.x;
  vec2 at = offset / vec2(writing.y, 2.0 * writing.y) + vec2(places * 0.5, 0.5);
  if (at.x < 0.0 || at.x >= places || at.y < 0.0 || at.y > 1.0) return 0.0;
  float digit = mod(floor((count + 0.5) / floor(exp2(LOG2_10 * (places - 1.0 - floor(at.x))) + 0.5)), 10.0);
  return textureLod(digits, vec2((digit + fract(at.x)) / 10.0, at.y), writing.z).r;
}

void main() {
  float reach = facts.y < -0.5 ? length(max(abs(offset) - 0.5 * size, 0.0)) + 0.62 * size : length(offset);
  bool isLive = facts.y > 0.5;
  vec3 tint = categoryColor(reach, 1.0 / pixelRatio + 3.0 * max(reach - size, 0.0));
  color = vec4(0.0);

  float glow = clamp(1.0 - (reach - size) / 10.0, 0.0, 1.0);
  if (isLive) paint(tint, 0.6 * glow * glow * glow);
  else paint(INK, 0.3 * (1.0 - smoothstep(size - 1.0, size + 3.5, reach)));

  if (facts.x < 1.5) {
    paint(isLive ? WHITE : mix(tint, WHITE, 0.1), inside(size, reach));
    paint(isLive ? tint : INK, inside(size - 2.2, reach));
  } else {
    paint(isLive ? tint : mix(tint, INK, 0.12), inside(size, reach));
    paint(isLive ? WHITE : INK, inside(size - (isLive ? 3.0 : 2.2), reach));
    paint(isLive ? INK : WHITE, countCover(facts.x));
  }

  paint(WHITE, facts.w * (inside(size + 7.5, reach) - inside(size + 5.0, reach)));
  color *= facts.z;
}
