export function watchScreenTurn(onTurn) {
  const { orientation } = window.screen;
  const report = () => onTurn(orientation?.angle ?? 0);
  report();
  orientation?.addEventListener("change", report);
  return () => orientation?.removeEventListener("change", report);
}
