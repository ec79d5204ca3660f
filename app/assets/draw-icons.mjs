// Redraws the app's icons: `node app/assets/draw-icons.mjs`.
import { join } from 'node:path';
import sharp from 'sharp';

/** A score ring, nearly closed, round a tick. */
const mark = (scale) => `
  <g transform="translate(512 512) scale(${scale})" fill="none" stroke-linecap="round" stroke-linejoin="round">
    <circle r="290" stroke="#FFFFFF" stroke-opacity="0.16" stroke-width="84"/>
    <path d="M0 -290A290 290 0 1 1 -251 -145" stroke="#EA7600" stroke-width="84"/>
    <path d="M-118 8L-34 92L124 -78" stroke="#FFFFFF" stroke-width="76"/>
  </g>`;

const draw = (name, shapes) =>
  sharp(Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024">${shapes}</svg>`))
    .png({ palette: true })
    .toFile(join(import.meta.dirname, name));

await draw('icon.png', `<rect width="1024" height="1024" fill="#524646"/>${mark(1)}`);
// Android masks all but the middle two thirds.
await draw('adaptive-icon.png', mark(0.72));
