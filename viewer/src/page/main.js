import { onCommand, report } from './bridge.js';
import { followKeys } from './camera/keys.js';
import { followPointers } from './camera/pointers.js';
import { commandsFor } from './commands.js';
import { startGraphics } from './graphics.js';
import { probeOf } from './probe.js';
import { Viewer } from './Viewer.js';

const canvas = document.querySelector('canvas');
const viewer = new Viewer(canvas);
const send = commandsFor(viewer);
window.viewer = { send, ...probeOf(viewer) };
onCommand(send);

const controls = {
  middle: () => viewer.middle,
  pivotAt: (place, move) => viewer.pivotAt(place, move),
  onTap: (place, gesture) => viewer.tap(place, gesture),
  onFrame: (view) => viewer.frame({ view }),
  onEscape: () => report({ type: 'tap', serial: null, gesture: 'single' }),
};
followPointers(canvas, viewer.rig, controls);
followKeys(canvas, viewer.rig, controls);
window.addEventListener('resize', () => {
  viewer.measure();
  viewer.loop.invalidate();
});

// Ready comes first, so that the model is on its way while the shaders compile.
report({ type: 'ready' });
startGraphics(viewer);
