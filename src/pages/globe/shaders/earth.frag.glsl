in vec2 uv;
in vec3 facing; // How far the ground faces the viewer, the sun and the sun's glint.
uniform sampler2D picture;
uniform float isLand; // Close up, each side of the coast is drawn by itself.
out vec4 color;

const vec2 PICTURE = vec2(4096.0, 2048.0);
const vec3 DEEP_SEA = vec3(0.03, 0.13, 0.31);
const vec3 MAP_LAND = vec3(0.33, 0.41, 0.27);
const vec3 MAP_SEA = vec3(0.08, 0.27, 0.52);
const vec3 DUSK = vec3(1.0, 0.62, 0.42);
const vec3 MOONLIGHT = vec3(0.19, 0.26, 0.41);
const vec3 NIGHT_LAND = vec3(0.25, 0.3, 0.33);
const vec3 NIGHT_SEA = vec3(0.04, 0.09, 0.21);

// See scripts/generators/globePictures.js.
float lightsOf(vec4 texel) {
  return 2.0 * (1.0 - texel.a);
}

float seaShare(vec3 ground) {
  return smoothstep(0.0, 0.2, (ground.b - max(ground.r, ground.g * 0.9)) / (ground.b + 0.12));
}

#ifdef CLOSE_UP
// Four of these, averaged, hide the square corners of enlarged texels.
vec2 tapAround(int tap) {
  return uv + (tap < 2 ? vec2(0.55, 0.2) : vec2(-0.2, 0.55)) * (tap % 2 == 0 ? 1.0 : -1.0) / PICTURE;
}

// The picture blurs land into sea. This takes only the texels on this side of the true coast.
vec3 groundBesideCoast() {
  vec3 plainLand = mix(vec3(0.22, 0.26, 0.13), vec3(0.75), smoothstep(0.345, 0.375, abs(uv.y - 0.5)));
  vec4 sum = vec4(isLand > 0.5 ? plainLand : vec3(0.11, 0.27, 0.52), 1.0) * 0.08;
  for (int tap = 0; tap < 4; tap++) {
    vec3 ground = texture(picture, tapAround(tap)).rgb;
    float blue = ground.b - ground.r;
    float weight = isLand > 0.5 ? 1.0 - smoothstep(-0.03, 0.12, blue) : smoothstep(0.45, 0.75, blue / (ground.b + 0.004));
    // A lake's black would stain both sides.
    weight *= smoothstep(0.04, 0.12, max(ground.g, ground.b));
    sum += vec4(ground, 1.0) * weight;
  }
  return sum.rgb / sum.a;
}

float softLights() {
  float sum = 0.0;
  for (int tap = 0; tap < 4; tap++) sum += lightsOf(texture(picture, tapAround(tap)));
  return sum / 4.0;
}
#endif

vec3 surface(float height) {
  vec4 texel = texture(picture, uv);
  vec3 ground = texel.rgb;
  float sea = seaShare(ground);
#ifdef CLOSE_UP
  ground = mix(ground, groundBesideCoast(), closeness);
  sea = mix(sea, 1.0 - isLand, closeness);
#endif
  // Lakes are black in the picture.
  float lake = 1.0 - smoothstep(0.03, 0.115, max(ground.r, ground.g) + 2.0 * max(ground.g - ground.b - 0.04, 0.0));
  sea = max(sea, lake * (1.0 - closeness));
  ground = mix(ground * (1.55 - 0.55 * ground) + 0.02, DEEP_SEA + ground * vec3(0.55, 0.85, 0.68), sea);

#ifdef CLOSE_UP
  // Very close, the picture is only a blur, so it gives way to the calm colours of a map.
  float calm = smoothstep(3000.0, 14000.0, radius / pixelRatio);
  ground = mix(ground, mix(MAP_LAND, MAP_SEA, sea), 0.62 * calm);
#endif

  float daylight = smoothstep(-0.16, 0.14, height);
  vec3 lit = ground * (0.72 + 0.34 * sqrt(max(height, 0.0)));
  lit *= mix(vec3(1.0), DUSK * 1.2, (1.0 - smoothstep(-0.08, 0.24, height)) * (0.6 - 0.4 * sea));
  float glint = max(1.0 - 12.0 * (1.0 - facing.z), 0.0);
  lit += vec3(0.2, 0.22, 0.21) * sea * (1.0 - closeness) * glint * glint * glint * glint;

  if (daylight < 1.0) {
    float grey = dot(ground, vec3(0.35, 0.55, 0.1));
    vec3 dark = mix(MOONLIGHT * (0.3 + 0.75 * grey), ground * 0.3, sea);
#ifdef CLOSE_UP
    // Close up, night is a dark map, on which land stands clear of water.
    dark = mix(dark, mix(NIGHT_LAND * (0.65 + 0.8 * grey), NIGHT_SEA, sea), closeness);
#endif
    float lights = lightsOf(texel);
    lights = sqrt(lights) * 0.55 + lights * 0.6;
#ifdef CLOSE_UP
    lights = mix(lights, softLights() * (1.0 - sea) * mix(1.0, 0.2, sqrt(calm)), closeness);
#endif
    lit = mix(dark, lit, daylight);
    lit += mix(vec3(1.0, 0.62, 0.05), vec3(0.95, 0.76, 0.36), lights) * lights * (1.0 - smoothstep(-0.13, 0.0, height));
  }
  return lit;
}

void main() {
  float depth = max(facing.x, 0.0);
  float haze = (1.0 - depth) * (1.0 - depth);
  // The grid's own rim is a polygon, so it dissolves into the air, which the halo rounds off.
  float mist = max(0.9 * haze * (1.0 - 0.5 * depth), 1.4 - 5.0 * depth);
  color = vec4(mix(surface(facing.y), airAt(haze, facing.y), min(mist, 1.0)), 1.0);
}
