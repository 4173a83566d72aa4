in vec3 position; // In points from the top left; z is the marker's radius.
in vec2 corner;
in vec4 state; // Count, whether any is live, opacity, whether it is selected.
in vec3 shares; // Where each category's arc ends, as a share of the ring.
out vec2 offset;
flat out float size;
flat out vec4 facts;
flat out vec3 arcs;

const float GLOW = 11.0;

void main() {
  size = position.z;
  facts = state;
  arcs = shares;
  offset = corner * (size + (state.y + state.w > 0.0 ? GLOW : 4.0));
  gl_Position = clipOf(vec2(0.0, screen.y) + (position.xy + offset) * vec2(pixelRatio, -pixelRatio));
}
