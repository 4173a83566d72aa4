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
