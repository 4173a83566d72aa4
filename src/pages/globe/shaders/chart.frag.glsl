in vec2 uv;
uniform sampler2D chart;
uniform float opacity;
out vec4 color;

void main() {
  // It fades out at its edges, which a long drag brings into view.
  vec2 inset = min(min(uv, 1.0 - uv) * 25.0, 1.0);
  color = texture(chart, uv) * opacity * inset.x * inset.y;
}
