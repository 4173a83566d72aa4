// Each step of a line is a strip of the same width on screen, whatever the zoom.
in vec3 position;
in vec3 heading;
in float side;
uniform float width;
uniform float shade;
out float across;
out float depth;

void main() {
  vec3 seen = axes * position;
  vec2 along = normalize((axes * heading).xy + 1e-9);
  across = side * ((width * 0.5 + shade) * pixelRatio + 0.5);
  depth = seen.z;
  // Steps on the far side have no width, and cost no pixels.
  gl_Position = clipOf(pixelOf(seen) + vec2(-along.y, along.x) * across * step(0.0, depth));
}
