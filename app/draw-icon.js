// Redraws the app's icons: `node app/draw-icon.js`. The glyph is lucide's "factory" (ISC licence).
const path = require('node:path');
const sharp = require('sharp');

const GLYPH =
  'M12 16h.01M16 16h.01M8 16h.01M3 19a2 2 0 0 0 2 2h14a2 2 0 0 0 2-2V8.5a.5.5 0 0 0-.769-.422l-4.462 2.844' +
  'A.5.5 0 0 1 15 10.5v-2a.5.5 0 0 0-.769-.422L9.77 10.922A.5.5 0 0 1 9 10.5V5a2 2 0 0 0-2-2H5a2 2 0 0 0-2 2z';

const GROUND = `<linearGradient id="g" x2="1" y2="1"><stop stop-color="#F16733"/><stop offset="1" stop-color="#C2410C"/>
  </linearGradient><rect width="1024" height="1024" fill="url(#g)"/>`;

function draw(file, ground, scale) {
  const offset = 512 - 12 * scale;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024">${ground}
    <path d="${GLYPH}" transform="translate(${offset} ${offset}) scale(${scale})" fill="none" stroke="#fff"
      stroke-width="2" stroke-linecap="round" stroke-linejoin="round"/></svg>`;
  return sharp(Buffer.from(svg)).toFile(path.join(__dirname, 'src/assets/images', file));
}

draw('icon.png', GROUND, 26);
draw('icon-foreground.png', '', 19);
