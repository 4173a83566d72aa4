in float light;
out vec4 color;

void main() {
  color = vec4(0.82, 0.89, 1.0, 1.0) * light * (1.0 - smoothstep(0.1, 0.55, length(gl_PointCoord - 0.5)));
}
