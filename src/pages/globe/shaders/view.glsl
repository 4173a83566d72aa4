// Every shader starts with this. Lengths are in device pixels, from the bottom left.
precision highp float;

uniform mat3 axes; // Turns the Earth's vectors into the viewer's: right, up, front.
uniform vec2 center;
uniform vec2 screen;
uniform float radius;
uniform float pixelRatio;
uniform float closeness; // 0 while the picture is sharp enough, 1 once vector outlines have taken over.

vec2 pixelOf(vec3 seen) {
  return center + seen.xy * radius;
}

vec4 clipOf(vec2 pixel) {
  return vec4(pixel / screen * 2.0 - 1.0, 0.0, 1.0);
}

const float PI = 3.14159265;

// Two `atan(y, x)`, to 0.001°, at a fraction of the built-in one's cost.
vec2 anglesOf(vec2 y, vec2 x) {
  vec2 q = (abs(y) - abs(x)) / (abs(y) + abs(x) + 1e-20);
  vec2 s = q * q;
  vec2 angle = PI / 4.0 + q * (0.999866 + s * (-0.3302995 + s * (0.180141 + s * (-0.085133 + s * 0.0208351))));
  return (2.0 * step(0.0, y) - 1.0) * mix(angle, PI - angle, step(x, vec2(0.0)));
}
