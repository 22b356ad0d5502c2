import { Asset } from 'expo-asset';

import { ICON_FONT } from '@/theme/fonts';

/** Only declares the faces: the browser fetches each when it first draws text in it. */
export async function loadFonts(files: Record<string, number>): Promise<void> {
  for (const [family, file] of Object.entries(files)) {
    // Text can be read in another face meanwhile. An icon would show as an empty box.
    const display = family === ICON_FONT.family ? 'block' : 'swap';
    document.fonts.add(new FontFace(family, `url("${Asset.fromModule(file).uri}")`, { display }));
  }
}
