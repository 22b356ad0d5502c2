import { Asset } from 'expo-asset';

/** Only declares the faces: the browser fetches each when it first draws text in it. */
export async function loadFonts(files: Record<string, number>): Promise<void> {
  for (const [family, file] of Object.entries(files)) {
    document.fonts.add(new FontFace(family, `url("${Asset.fromModule(file).uri}")`, { display: 'swap' }));
  }
}
