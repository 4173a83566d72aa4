// The sphere is worked out for each pixel, so its rim is smooth without multisampling and it is exact at any size.
uniform sampler2D dayPicture;
uniform sampler2D lightsPicture;
uniform float pictureWidth;
uniform vec3 mirror; // The normal at which the sun glints.

const vec2 PICTURE = vec2(4096.0, 2048.0);
const vec3 DEEP_SEA = vec3(0.03, 0.13, 0.31);
const vec3 MAP_LAND = vec3(0.33, 0.41, 0.27);
const vec3 MAP_SEA = vec3(0.08, 0.27, 0.52);
const vec3 DUSK = vec3(1.0, 0.62, 0.42);
const vec3 MOONLIGHT = vec3(0.19, 0.26, 0.41);
const vec3 NIGHT_LAND = vec3(0.25, 0.3, 0.33);
const vec3 NIGHT_SEA = vec3(0.04, 0.09, 0.21);

float seaShare(vec3 ground) {
  return smoothstep(0.0, 0.2, (ground.b - max(ground.r, ground.g * 0.9)) / (ground.b + 0.12));
}

#ifdef COAST_SIDE
// Four of these, averaged, hide the square corners of enlarged texels.
vec2 tapAround(vec2 uv, int tap) {
  return uv + (tap < 2 ? vec2(0.55, 0.2) : vec2(-0.2, 0.55)) * (tap % 2 == 0 ? 1.0 : -1.0) / PICTURE;
}

// The picture blurs land into sea. This takes only the texels on this side of the true coast.
vec3 groundBesideCoast(vec2 uv) {
  vec3 plainLand = mix(vec3(0.22, 0.26, 0.13), vec3(0.75), smoothstep(0.345, 0.375, abs(uv.y - 0.5)));
  vec4 sum = vec4(COAST_SIDE == 1 ? plainLand : vec3(0.11, 0.27, 0.52), 1.0) * 0.08;
  for (int tap = 0; tap < 4; tap++) {
    vec3 ground = textureLod(dayPicture, tapAround(uv, tap), 0.0).rgb;
    float blue = ground.b - ground.r;
    float weight = COAST_SIDE == 1 ? 1.0 - smoothstep(-0.03, 0.12, blue) : smoothstep(0.45, 0.75, blue / (ground.b + 0.004));
    sum += vec4(ground, 1.0) * weight;
  }
  return sum.rgb / sum.a;
}

float softLights(vec2 uv, float blur) {
  float sum = 0.0;
  for (int tap = 0; tap < 4; tap++) sum += textureLod(lightsPicture, tapAround(uv, tap), blur).r;
  return sum / 4.0;
}
#endif

vec3 surface(vec3 normal, float height) {
  vec3 point = normal * axes;
  vec2 uv = 0.5 + anglesOf(point.xy, vec2(point.z, length(point.xz))) * vec2(0.5, -1.0) / PI;
  // Worked out, since the hardware's own choice would draw a seam where the longitude wraps.
  float blur = log2(pictureWidth / (2.0 * PI * radius * sqrt(normal.z + 0.02))) - 0.2;
  vec3 ground = textureLod(dayPicture, uv, blur).rgb;
  float sea = seaShare(ground);
#ifdef COAST_SIDE
  ground = mix(ground, groundBesideCoast(uv), closeness);
  sea = mix(sea, float(1 - COAST_SIDE), closeness);
#endif
  // Lakes are black in the picture.
  sea = max(sea, 1.0 - smoothstep(0.03, 0.115, max(ground.r, ground.g) + 2.0 * max(ground.g - ground.b - 0.04, 0.0)));
  ground = mix(ground * (1.55 - 0.55 * ground) + 0.02, DEEP_SEA + ground * vec3(0.55, 0.85, 0.68), sea);

#ifdef COAST_SIDE
  // Very close, the picture is only a blur, so it gives way to the calm colours of a map.
  float calm = smoothstep(3000.0, 14000.0, radius / pixelRatio);
  ground = mix(ground, mix(MAP_LAND, MAP_SEA, sea), 0.62 * calm);
#endif

  float daylight = smoothstep(-0.16, 0.14, height);
  vec3 lit = ground * (0.72 + 0.34 * sqrt(max(height, 0.0)));
  lit *= mix(vec3(1.0), DUSK * 1.2, (1.0 - smoothstep(-0.08, 0.24, height)) * (0.6 - 0.4 * sea));
  float glint = max(1.0 - 12.0 * (1.0 - dot(normal, mirror)), 0.0);
  lit += vec3(0.2, 0.22, 0.21) * sea * (1.0 - closeness) * glint * glint * glint * glint;

  if (daylight < 1.0) {
    float grey = dot(ground, vec3(0.35, 0.55, 0.1));
    vec3 dark = mix(MOONLIGHT * (0.3 + 0.75 * grey), ground * 0.3, sea);
#ifdef COAST_SIDE
    // Close up, night is a dark map, on which land stands clear of water.
    dark = mix(dark, mix(NIGHT_LAND * (0.65 + 0.8 * grey), NIGHT_SEA, sea), closeness);
#endif
    float lights = textureLod(lightsPicture, uv, blur).r;
    lights = sqrt(lights) * 0.55 + lights * 0.6;
#ifdef COAST_SIDE
    lights = mix(lights, softLights(uv, calm) * (1.0 - sea) * mix(1.0, 0.2, sqrt(calm)), closeness);
#endif
    lit = mix(dark, lit, daylight);
    lit += mix(vec3(1.0, 0.62, 0.05), vec3(0.95, 0.76, 0.36), lights) * lights * (1.0 - smoothstep(-0.13, 0.0, height));
  }
  return lit;
}

void main() {
  vec2 offset = (gl_FragCoord.xy - center) / radius;
  float reach = length(offset);
  vec3 normal = vec3(offset, sqrt(max(1.0 - reach * reach, 0.0)));
  float height = dot(normal, sun);
  float haze = (1.0 - normal.z) * (1.0 - normal.z);
  vec3 air = (SKY + 0.3 * haze * haze) * airLightAt(height);
  float cover = clamp((1.0 - reach) * radius + 0.5, 0.0, 1.0);
  color = vec4(mix(surface(normal, height), air, 0.9 * haze * (1.0 - 0.5 * normal.z)), 1.0) * cover;
}
