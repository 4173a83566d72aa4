in vec3 position; // In points from the top left; z is the marker's radius.
in vec4 state; // Count, 1 if any is live or -1 if all are links, opacity, whether it is selected.
in vec3 shares; // Where each category's arc ends, as a share of the ring.
out vec2 offset;
flat out float size;
flat out vec4 facts;
flat out vec3 arcs;
flat out vec3 writing; // How many digits the count has, how many fit in a point, and what the first one is worth.

// How far the ring of a selected marker, the glow of a live one and the shadow of any other reach.
const vec3 MARGINS = vec3(8.5, 7.0, 3.0);

void main() {
  size = position.z;
  facts = state;
  // An arc that ends where the ring starts or ends is moved clear of it, so that no sliver of it is blended in.
  arcs = shares + 9.0 * (step(0.9999, shares) - step(shares, vec3(0.0)));
  float places = floor(log(state.x + 0.5) / log(10.0)) + 1.0;
  // A digit's cell is twice as high as it is wide.
  float cell = size * min(0.56, 1.5 / (places + 0.35));
  writing = vec3(places, 1.0 / cell, floor(pow(10.0, places - 1.0) + 0.5));
  vec2 corner = vec2(gl_VertexID % 2, gl_VertexID / 2 % 2) * 2.0 - 1.0;
  offset = corner * (size + (state.w > 0.0 ? MARGINS.x : state.y > 0.0 ? MARGINS.y : MARGINS.z));
  gl_Position = clipOf(vec2(0.0, screen.y) + (position.xy + offset) * vec2(pixelRatio, -pixelRatio));
}
