/** Imported on demand, so that the parser, lists and weights stay off the launch path. */
export function loadDetection() {
  return import('./detection');
}
