import { createProgramInfos, setUniforms } from 'twgl.js';
import { LAYER } from '../../protocol.js';
import { LOOKS_WIDTH, channelsOf } from '../Looks.js';
import { REST_PIXELS, chooseDetail } from '../scene/detail.js';
import { MESH_LAYOUT } from '../scene/meshes.js';
import { RIBBON_LAYOUT } from '../scene/ribbons.js';
import { MeshCache } from './MeshCache.js';
import { Outline } from './Outline.js';
import { shaderSources } from './shaders.js';
import { upload } from './upload.js';

const HAZE = 0.3;
/** A few members over the rest are drawn bold, and not faded by distance. */
const STANDING_OUT = { thinnest: 5, haze: [0, 0, 0] };
const GHOST_WASH = 0.94;
const INKS = { lit: [1, 0, 1, 0], plain: [1, 0, 0, 0], edge: [0.52, 1, 0, 1.2], cap: [0.4, 1, 0, -0.5] };
/** The outline's outer band and the gap inside it, in CSS pixels. */
const OUTLINE_WIDTHS = [4, 1.25];

const unitColor = (color) => channelsOf(color).map((channel) => channel / 255);

/** Draws frames. It owns everything on the graphics card, and is made anew when the context comes back. */
export class Renderer {
  #programs = {};
  #looksVersion = -1;
  #texture;
  #scene = null;
  #meshes = null;
  #outline = null;
  #shared = null;
  #cut = false;

  constructor(gl) {
    this.gl = gl;
    this.#texture = gl.createTexture();
    gl.bindTexture(gl.TEXTURE_2D, this.#texture);
    gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_MIN_FILTER, gl.NEAREST);
    gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_MAG_FILTER, gl.NEAREST);
    this.#warmUp();
  }

  /** Drivers finish compiling at a program's first draw. An empty draw lets them do it while the model loads. */
  #warmUp() {
    const { gl } = this;
    this.#compile(['mesh', 'ribbon']);
    this.#uploadLooks(new Uint8Array(LOOKS_WIDTH * 4));
    const empty = (runs, layout) =>
      upload(gl, { vertices: new Uint8Array(layout.stride), indices: new Uint16Array(5), runs }, layout);
    const uploads = [empty({ triangles: 3, edges: 2 }, MESH_LAYOUT), empty({ ribbons: 3 }, RIBBON_LAYOUT)];
    this.#drawLayer(
      uploads.map(({ runs }) => runs),
      { looks: this.#texture, layer: LAYER.solid },
    );
    gl.flush();
    uploads.forEach((uploaded) => uploaded.dispose());
  }

  draw({ scene, view, looks, section, theme, detail }) {
    const { gl } = this;
    this.#adopt(scene, looks);
    const meshes = this.#meshes.meshesFor(chooseDetail(scene, view, detail, section), detail.full);
    for (const mesh of meshes) {
      if (mesh.looksVersion !== looks.version) mesh.layers = looks.layersOf(mesh.members);
      mesh.looksVersion = looks.version;
    }
    this.#cut = Boolean(section);
    this.#shared = {
      ...frameUniforms(view, theme),
      looks: this.#texture,
      plane: section?.plane ?? [0, 0, 0, 0],
    };
    const moving = detail.pixels > REST_PIXELS;

    gl.viewport(0, 0, gl.drawingBufferWidth, gl.drawingBufferHeight);
    gl.clearColor(...this.#shared.backdrop, 1);
    gl.clear(gl.COLOR_BUFFER_BIT | gl.DEPTH_BUFFER_BIT);
    let covered = false;
    for (const layer of [LAYER.ghost, LAYER.solid, LAYER.selected]) {
      const present = meshes.filter((mesh) => mesh.layers & (1 << layer));
      if (present.length === 0) continue;
      // Each layer shows through those below it. That needs no blending, which a deep model would saturate.
      if (covered) gl.clear(gl.DEPTH_BUFFER_BIT);
      const standsOut = covered && looks.isSparse(layer);
      covered = true;
      if (layer === LAYER.selected) this.#drawOutline(looks, view, theme, moving);
      const wash = [...unitColor(theme.ghost), layer === LAYER.ghost ? GHOST_WASH : 0];
      this.#drawLayer(present, { layer, wash, ...(standsOut && STANDING_OUT) }, detail);
    }
  }

  #adopt(scene, looks) {
    const { gl } = this;
    if (scene !== this.#scene) {
      this.#meshes?.dispose();
      this.#outline?.dispose();
      this.#scene = scene;
      this.#meshes = new MeshCache(gl, scene);
      this.#outline = new Outline(gl, scene);
    }
    if (looks.version === this.#looksVersion) return;
    this.#looksVersion = looks.version;
    this.#uploadLooks(looks.texels);
  }

  #uploadLooks(texels) {
    const { gl } = this;
    const rows = texels.length / 4 / LOOKS_WIDTH;
    gl.texImage2D(gl.TEXTURE_2D, 0, gl.RGBA8, LOOKS_WIDTH, rows, 0, gl.RGBA, gl.UNSIGNED_BYTE, texels);
  }

  #drawLayer(meshes, uniforms, { plain } = {}) {
    const { gl } = this;
    const drawRun = (run, mode, kind, ink = INKS.plain) => {
      const having = meshes.filter((mesh) => mesh[run]);
      if (having.length > 0) this.#use(kind, { ...uniforms, ink });
      for (const mesh of having) mesh[run].draw(mode);
    };
    gl.enable(gl.DEPTH_TEST);
    gl.enable(gl.CULL_FACE);
    gl.cullFace(gl.BACK);
    drawRun('triangles', gl.TRIANGLES, 'mesh', INKS.lit);
    drawRun('lines', gl.LINES, 'mesh');
    if (!plain) drawRun('edges', gl.LINES, 'mesh', INKS.edge);
    drawRun('ribbons', gl.TRIANGLES, 'ribbon');
    if (!this.#cut) return;
    // The inside of a solid shows only where the plane opens it, and there it reads as the cut face.
    gl.cullFace(gl.FRONT);
    drawRun('triangles', gl.TRIANGLES, 'mesh', INKS.cap);
  }

  #drawOutline(looks, view, theme, moving) {
    const { gl } = this;
    this.#outline.prepare(looks, view, moving);
    gl.disable(gl.DEPTH_TEST);
    gl.disable(gl.CULL_FACE);
    [theme.selection, theme.background].forEach((color, band) => {
      const reach = [view.size.width, view.size.height].map((length) => (2 * OUTLINE_WIDTHS[band]) / length);
      this.#use('outline', { color: unitColor(color), reach });
      this.#outline.draw();
    });
  }

  /** Asking about a program waits for the driver, so several are made at once. */
  #compile(kinds) {
    const sources = kinds.map((kind) => [kind + this.#cut, shaderSources(kind, this.#cut)]);
    Object.assign(this.#programs, createProgramInfos(this.gl, Object.fromEntries(sources)));
  }

  #use(kind, uniforms) {
    if (!this.#programs[kind + this.#cut]) this.#compile([kind]);
    const program = this.#programs[kind + this.#cut];
    this.gl.useProgram(program.program);
    setUniforms(program, { ...this.#shared, ...uniforms });
  }
}

function frameUniforms(view, theme) {
  const { right, back, up, near, far } = view;
  // From above and over the viewer's left shoulder, so that top, web and end never match.
  const light = back.clone().multiplyScalar(0.42).addScaledVector(right, -0.42).addScaledVector(up, 0.2);
  light.z += 0.55;
  return {
    matrix: view.matrix.elements,
    eye: view.eye.toArray(),
    target: view.pose.target,
    light: light.normalize().toArray(),
    thinnest: 1,
    pixel: view.metresPerPixel,
    haze: [near + (far - near) * 0.2, HAZE / ((far - near) * 0.8), HAZE],
    backdrop: unitColor(theme.background),
  };
}
