import { linkedCameraId, linkTo } from "./links";

test.each([
  [linkTo("a1-B_2", "https://maps.example/"), "a1-B_2"],
  ["https://maps.example/?utm_source=chat&camera=a1#top", "a1"],
  ["mapexplorer://camera/a1", "a1"],
  ["https://maps.example/camera/a1/?fbclid=x", "a1"],
  ["https://maps.example/?camera=../healthz", undefined],
  [null, undefined],
])("%s opens %s", (url, id) => expect(linkedCameraId(url)).toBe(id));
