in vec3 position;

void main() {
  gl_Position = clipOf(pixelOf(axes * position));
}
