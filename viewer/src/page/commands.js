import { SURROUNDINGS_INDEX } from '../format/layout.js';
import { readModel } from '../format/readModel.js';
import { packBySerial } from '../protocol.js';
import { loadBytes, report } from './bridge.js';
import { REST_PIXELS } from './scene/detail.js';

function drawnSerials({ serials, mainParts }) {
  const drawn = new Uint8Array(serials.reduce((most, serial) => Math.max(most, serial), 0) + 1);
  serials.forEach((serial, member) => (drawn[serial] |= mainParts[member] >= 0));
  return packBySerial(drawn);
}

/** The function that carries out the app's commands. They may come in any order, and before the model. */
export function commandsFor(viewer) {
  let opening = null;

  const changes = {
    paint: (paint) => viewer.looks.paint(paint),
    select: ({ serials }) => viewer.looks.select(serials),
    section: ({ cut }) => (viewer.cut = cut),
    theme({ background, ghost, selection, label }) {
      viewer.theme = { background, ghost, selection };
      document.body.style.background = background;
      viewer.canvas.setAttribute('aria-label', label);
    },
  };

  const actions = {
    async open(command) {
      opening = command;
      try {
        const model = await readModel(await loadBytes(command.url));
        if (opening !== command) return;
        viewer.show(model, command);
        viewer.loop.drawNow({ pixels: REST_PIXELS });
        if (viewer.renderer)
          report({
            type: 'shown',
            drawn: drawnSerials(viewer.scene),
            hasSurroundings: model.parts.member.includes(SURROUNDINGS_INDEX),
          });
      } catch (error) {
        if (opening === command)
          report({ type: 'error', code: error.code ?? 'failed', message: error.message });
      }
    },
    frame: (command) => viewer.frame(command),
    insets: ({ insets }) => viewer.setInsets(insets),
  };

  return (command) => {
    actions[command.type]?.(command);
    if (!(command.type in changes)) return;
    changes[command.type](command);
    if (viewer.scene) viewer.loop.invalidate();
  };
}
