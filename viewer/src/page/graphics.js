import { report } from './bridge.js';
import { Renderer } from './gpu/Renderer.js';

const RESTORE_MS = 3000;

/** Gives the viewer a renderer, and a new one whenever the system takes the context and hands it back. */
export function startGraphics(viewer) {
  const { canvas } = viewer;
  // A phone's pixels are too small for steps to show, and smoothing would cost it four times the memory.
  const gl = canvas.getContext('webgl2', { alpha: false, antialias: window.devicePixelRatio < 2 });
  if (!gl) return report({ type: 'error', code: 'no-webgl' });

  let giveUp;
  canvas.addEventListener('webglcontextlost', (event) => {
    event.preventDefault();
    viewer.renderer = null;
    giveUp = setTimeout(() => report({ type: 'error', code: 'context-lost' }), RESTORE_MS);
  });
  canvas.addEventListener('webglcontextrestored', () => {
    clearTimeout(giveUp);
    viewer.renderer = new Renderer(gl);
    viewer.loop.invalidate();
  });
  viewer.renderer = new Renderer(gl);
}
