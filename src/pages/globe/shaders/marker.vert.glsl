in vec3 position; // In points from the top left; z is the marker's radius.
in vec2 corner;
in vec4 state; // Count, 1 if any is live or -1 if all are links, opacity, whether it is selected.
in vec3 shares; // Where each category's arc ends, as a share of the ring.
out vec2 offset;
flat out float size;
flat out vec4 facts;
flat out vec3 arcs;
flat out vec3 writing; // How many digits the count has, the width of one, and how much its picture is blurred.
uniform sampler2D digits;

const float GLOW = 9.0;

void main() {
  size = position.z;
  facts = state;
  arcs = shares;
  float places = floor(log(state.x + 0.5) / log(10.0)) + 1.0;
  // A digit's cell is twice as high as it is wide.
  float cell = size * min(0.56, 1.5 / (places + 0.35));
  writing = vec3(places, cell, log2(float(textureSize(digits, 0).y) / (2.0 * cell * pixelRatio)) - 0.6);
  offset = corner * (size + (max(state.y, state.w) > 0.0 ? GLOW : 4.0));
  gl_Position = clipOf(vec2(0.0, screen.y) + (position.xy + offset) * vec2(pixelRatio, -pixelRatio));
}
