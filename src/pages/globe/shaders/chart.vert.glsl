in vec3 position;
out vec2 uv;

void main() {
  vec3 seen = axes * position;
  uv = vec2(gl_VertexID % 2, gl_VertexID / 2);
  gl_Position = clipOf(pixelOf(seen) * step(0.0, seen.z));
}
