import pdfjs from 'pdfjs-dist/package.json';

// The web build puts pdf.js here as it is published, outside the bundle. See scripts/build.js.
const FOLDER = `/app/pdfjs-${pdfjs.version}/`;
// Square, this is the largest canvas that Safari on a phone draws.
const LONG_EDGE = 4096;

let loading = null;

function loadReader() {
  loading ??= new Promise((resolve, reject) => {
    const script = Object.assign(document.createElement('script'), { type: 'module', onload: resolve });
    script.onerror = () => {
      loading = null;
      reject(Object.assign(new Error('The PDF reader did not load.'), { code: 'network' }));
    };
    script.src = `${FOLDER}pdf.min.mjs`;
    document.head.append(script);
  });
  return loading;
}

/** Opens a Blob, and gives `{pageCount, draw(number, pixelsAcross), close()}`. `draw` resolves to a canvas. */
export async function openPdf(blob) {
  await loadReader();
  const { getDocument, GlobalWorkerOptions } = globalThis.pdfjsLib;
  GlobalWorkerOptions.workerSrc = `${FOLDER}pdf.worker.min.mjs`;
  const pdf = await getDocument({
    data: await blob.arrayBuffer(),
    cMapUrl: `${FOLDER}cmaps/`,
    standardFontDataUrl: `${FOLDER}standard_fonts/`,
    isEvalSupported: false,
  }).promise;

  async function draw(number, pixelsAcross) {
    const page = await pdf.getPage(number);
    // A viewport has the page's stored rotation applied.
    const { width, height } = page.getViewport({ scale: 1 });
    const scale = Math.min(pixelsAcross / width, LONG_EDGE / Math.max(width, height));
    const viewport = page.getViewport({ scale });
    const canvas = document.createElement('canvas');
    Object.assign(canvas, { width: viewport.width, height: viewport.height });
    await page.render({ canvasContext: canvas.getContext('2d'), viewport }).promise;
    return canvas;
  }
  return { pageCount: pdf.numPages, draw, close: () => pdf.destroy() };
}
