in vec3 position; // In radii from the middle.

void main() {
  gl_Position = clipOf(pixelOf(position));
}
