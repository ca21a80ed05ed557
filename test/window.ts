/** The size of the tablet in component tests. Change it before rendering. */
export const testWindow = { x: 0, y: 0, width: 1280, height: 800, scale: 1, fontScale: 1 };
