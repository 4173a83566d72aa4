in vec3 position;
in vec2 texcoord;
out vec2 uv;
out vec3 facing;

void main() {
  vec3 seen = axes * position;
  uv = texcoord;
  facing = vec3(seen.z, dot(seen, sun), dot(seen, normalize(sun + vec3(0.0, 0.0, 1.001))));
  gl_Position = clipOf(pixelOf(seen));
}
