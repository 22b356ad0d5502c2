import { toBase64 } from '@exodus/bytes/base64.js';

export const bytesOf = async (blob: Blob) => new Uint8Array(await blob.arrayBuffer());

/** An SVG can hold scripts. Opened from a blob: address they would run as the app; from data: they cannot. */
export const addressOf = async (blob: Blob) =>
  blob.type === 'image/svg+xml'
    ? `data:${blob.type};base64,${toBase64(await bytesOf(blob))}`
    : URL.createObjectURL(blob);
