import { readResource } from './readResource';

/** Loads the app's typeface, for the formats that name no font of their own. */
export async function loadAppFont() {
  for (const weight of ['500', '700']) {
    const font = new FontFace('Manrope', readResource(`font/${weight}`), { weight });
    document.fonts.add(await font.load());
  }
}
