/** A narrower window is a phone, or the frame itself, and shows only the app. */
const MIN_PANEL_WIDTH = 800;

const rootElement = document.querySelector('#root') as HTMLElement;

if (window.innerWidth < MIN_PANEL_WIDTH) {
  void import('./startApp').then(({ startApp }) => startApp(rootElement));
} else {
  void import('./panel/Workbench').then(({ startWorkbench }) =>
    startWorkbench(rootElement),
  );
}
