const STEP_PIXELS = 24;
const ARROWS = { ArrowLeft: [-1, 0], ArrowRight: [1, 0], ArrowUp: [0, -1], ArrowDown: [0, 1] };
const ZOOMS = { '+': 0.8, '=': 0.8, '-': 1.25 };
const VIEW_KEYS = { 0: 'home', 1: 'top', 2: 'front', 3: 'side' };

/** Arrows turn, or slide with Shift; + and - zoom; F fits; 0 to 3 choose a view; Enter taps the middle. */
export function followKeys(canvas, rig, { middle, pivotAt, onFrame, onTap, onEscape }) {
  canvas.addEventListener('keydown', (event) => {
    const { key } = event;
    if (event.ctrlKey || event.metaKey || event.altKey) return;
    if (key in ARROWS) {
      const move = event.shiftKey ? 'slide' : 'turn';
      rig.holdAt(pivotAt(middle(), move));
      rig[move](...ARROWS[key].map((sign) => sign * STEP_PIXELS));
    } else if (key in ZOOMS) {
      rig.holdAt(pivotAt(middle(), 'slide'));
      rig.scale(ZOOMS[key]);
    } else if (key in VIEW_KEYS || event.code === 'KeyF') onFrame(VIEW_KEYS[key]);
    else if (key === 'Enter') onTap(middle(), event.shiftKey ? 'long' : 'single');
    else if (key === 'Escape') onEscape();
    else return;
    event.preventDefault();
  });
}
