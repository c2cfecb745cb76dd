const TAP_SLOP = 10;
const DOUBLE_TAP_MS = 320;
const DOUBLE_TAP_SLOP = 32;
const LONG_PRESS_MS = 500;
/** A flick's speed is taken over the moves of this last stretch. */
const FLICK_MS = 90;
const FLICK_SPEED = 0.15;
const FASTEST_FLICK = 2.5;

/**
 * One finger or the left button turns the model about the point touched. Two fingers, the other
 * buttons or Shift slide it; a pinch or the wheel zooms. `onTap` gets 'single', 'double' or 'long'.
 */
export function followPointers(canvas, rig, { pivotAt, onTap }) {
  const pointers = new Map();
  let drag = null;
  let lastTap = null;
  let pressTimer;

  function grip() {
    const [a, b = a] = pointers.values();
    return { x: (a.x + b.x) / 2, y: (a.y + b.y) / 2, gap: Math.hypot(a.x - b.x, a.y - b.y) };
  }

  function begin(move, mayTap) {
    clearTimeout(pressTimer);
    drag = { move, mayTap, last: grip(), held: false, trail: [] };
  }

  canvas.addEventListener('pointerdown', (event) => {
    canvas.setPointerCapture(event.pointerId);
    pointers.set(event.pointerId, { x: event.clientX, y: event.clientY });
    rig.stop();
    const alone = pointers.size === 1 && event.button === 0;
    begin(alone && !event.shiftKey ? 'turn' : 'slide', alone);
    if (!alone || event.pointerType === 'mouse') return;
    pressTimer = setTimeout(() => {
      drag.mayTap = false;
      onTap(drag.last, 'long');
    }, LONG_PRESS_MS);
  });

  canvas.addEventListener('pointermove', (event) => {
    if (!pointers.has(event.pointerId)) return;
    pointers.set(event.pointerId, { x: event.clientX, y: event.clientY });
    const now = grip();
    const { last } = drag;
    const [dx, dy] = [now.x - last.x, now.y - last.y];
    if (!drag.held) {
      if (pointers.size === 1 && Math.hypot(dx, dy) < TAP_SLOP) return;
      clearTimeout(pressTimer);
      Object.assign(drag, { held: true, mayTap: false });
      rig.holdAt(pivotAt(last, drag.move));
    }
    rig[drag.move](dx, dy);
    if (now.gap > 0 && last.gap > 0) rig.scale(last.gap / now.gap);
    drag.last = now;
    drag.trail = [
      ...drag.trail.filter(({ at }) => event.timeStamp - at < FLICK_MS),
      { ...now, at: event.timeStamp },
    ];
  });

  function tap({ x, y }, event) {
    const again =
      lastTap &&
      event.timeStamp - lastTap.at < DOUBLE_TAP_MS &&
      Math.hypot(x - lastTap.x, y - lastTap.y) < DOUBLE_TAP_SLOP;
    if (event.shiftKey || event.ctrlKey || event.metaKey) onTap({ x, y }, 'long');
    else onTap(again ? lastTap : { x, y }, again ? 'double' : 'single');
    lastTap = again ? null : { x, y, at: event.timeStamp };
  }

  function flick({ move, trail, last }, releasedAt) {
    const first = trail.find(({ at }) => releasedAt - at < FLICK_MS);
    if (!first || releasedAt === first.at) return;
    const [x, y] = [last.x - first.x, last.y - first.y].map((moved) => moved / (releasedAt - first.at));
    const speed = Math.hypot(x, y);
    const limit = Math.min(1, FASTEST_FLICK / speed);
    if (speed > FLICK_SPEED) rig.coast(move, x * limit, y * limit);
  }

  function release(event) {
    if (!pointers.delete(event.pointerId)) return;
    clearTimeout(pressTimer);
    const ended = drag;
    if (event.type === 'pointerup') {
      if (ended.mayTap) tap(ended.last, event);
      else flick(ended, event.timeStamp);
    }
    // Two fingers never lift together, and the one left must not spin the model.
    if (pointers.size > 0) begin('slide', false);
  }
  canvas.addEventListener('pointerup', release);
  canvas.addEventListener('pointercancel', release);
  canvas.addEventListener('contextmenu', (event) => event.preventDefault());

  canvas.addEventListener(
    'wheel',
    (event) => {
      event.preventDefault();
      rig.holdAt(pivotAt({ x: event.clientX, y: event.clientY }, 'slide'));
      // A pinch on a trackpad arrives as small wheel steps with Control held.
      rig.scale(Math.exp(event.deltaY * (event.ctrlKey ? 0.01 : 0.0015)));
    },
    { passive: false },
  );
}
