/** The most that one picture or recording may hold, in the app and on the server. */
export const MAX_MEDIA_BYTES = 10 * 1024 * 1024;

/** What plays or shows on iOS, on Android and in a browser, with the extension that each needs. */
export const MEDIA_EXTENSIONS = {
  'audio/wav': 'wav',
  'audio/mpeg': 'mp3',
  'audio/mp4': 'm4a',
  'audio/aac': 'aac',
  'audio/flac': 'flac',
  'image/png': 'png',
  'image/jpeg': 'jpg',
  'image/gif': 'gif',
  'image/webp': 'webp',
  'image/svg+xml': 'svg',
} as const;

export type MediaType = keyof typeof MEDIA_EXTENSIONS;

/** Leaves room for the comments that drawing programs put before an SVG's first tag. */
const HEAD_BYTES = 4096;

const SIGNATURES: readonly (readonly [MediaType, RegExp])[] = [
  ['audio/wav', /^RIFF[^]{4}WAVE/],
  ['audio/mpeg', /^(ID3|\xff[\xe2\xe3\xf2\xf3\xfa\xfb])/],
  ['audio/mp4', /^[^]{4}ftyp(M4A|M4B|mp4|iso|dash|3gp)/],
  ['audio/aac', /^\xff[\xf0\xf1\xf8\xf9]/],
  ['audio/flac', /^fLaC/],
  ['image/png', /^\x89PNG\r\n/],
  ['image/jpeg', /^\xff\xd8\xff/],
  ['image/gif', /^GIF8[79]a/],
  ['image/webp', /^RIFF[^]{4}WEBP/],
  ['image/svg+xml', /^(\xef\xbb\xbf)?\s*(<(\?xml|!--|!DOCTYPE svg)[^]*)?<svg[\s>]/],
];

/** WMA, Ogg, WebM, AIFF, CAF and AMR: each is silent on at least one platform. */
const UNPLAYABLE_AUDIO = /^(0&\xb2u|OggS|\x1aE\xdf\xa3|FORM[^]{4}AIF|caff|#!AMR)/;

const head = (bytes: Uint8Array) => String.fromCharCode(...bytes.subarray(0, HEAD_BYTES));

/** A file's type by its first bytes, since names lie. Null if Sayleaf does not accept it. */
export function mediaTypeOf(bytes: Uint8Array): MediaType | null {
  const start = head(bytes);
  return SIGNATURES.find(([, signature]) => signature.test(start))?.[0] ?? null;
}

export const isAudio = (type: MediaType | null) => type?.startsWith('audio/') ?? false;
export const isImage = (type: MediaType | null) => type?.startsWith('image/') ?? false;

/** A real recording that `mediaTypeOf` turns down, so that the user can be told to convert it. */
export const isUnplayableAudio = (bytes: Uint8Array) => UNPLAYABLE_AUDIO.test(head(bytes));
