in vec2 position; // In radii from the middle.
out vec2 offset;

void main() {
  offset = position;
  gl_Position = clipOf(center + position * radius);
}
