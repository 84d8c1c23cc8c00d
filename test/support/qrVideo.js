import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { create } from 'qrcode';

const WIDTH = 640;
const HEIGHT = 480;
const MODULE_PX = 10;
const MARGIN_PX = 130;
const BLACK_LUMA = 16;
const WHITE_LUMA = 235;
const NEUTRAL_CHROMA = 128;

/** Writes a one-frame Y4M video of a QR code for `text`, as input for Chromium's fake camera. */
export function writeQrVideo(path, text) {
  const { modules } = create(text);
  const lumaPlane = Buffer.alloc(WIDTH * HEIGHT, WHITE_LUMA);
  const chromaPlanes = Buffer.alloc((WIDTH * HEIGHT) / 2, NEUTRAL_CHROMA);
  for (let y = 0; y < modules.size * MODULE_PX; y++) {
    for (let x = 0; x < modules.size * MODULE_PX; x++) {
      const isDark = modules.get(Math.floor(y / MODULE_PX), Math.floor(x / MODULE_PX));
      if (isDark) lumaPlane[(y + MARGIN_PX) * WIDTH + x + MARGIN_PX] = BLACK_LUMA;
    }
  }
  const header = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`);
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, Buffer.concat([header, lumaPlane, chromaPlanes]));
}
