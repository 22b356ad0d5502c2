import { expect, test } from 'vitest';

import { MAX_MEDIA_BYTES } from '@/lib/mediaType';

import { sha256 } from '../../server/secrets';
import { asMedia, DAY, NOW, onBothStores, outcome, phrase, picture } from './support';

const upload = ({ api, token }, { key, bytes }) => outcome(api.putMedia(token, key, bytes));

onBothStores('media', (serve) => {
  test('a file of exactly 10 MB comes back unchanged, and one byte more is refused', async () => {
    const server = await serve();
    const largest = picture(MAX_MEDIA_BYTES);
    expect(await upload(server, largest)).toBe('ok');
    const { bytes, type } = await server.api.getMedia(server.token, largest.key);
    expect([sha256(bytes), type]).toEqual([largest.key, 'image/png']);
    expect(await upload(server, picture(MAX_MEDIA_BYTES + 1))).toBe('tooLarge');
  });

  test('a file must match its key and be a picture or a recording', async () => {
    const server = await serve();
    const { key, bytes } = picture();
    expect(await upload(server, { key, bytes: bytes.subarray(0, 50) })).toBe('hashMismatch');
    expect(await upload(server, { key: 'photo.png', bytes })).toBe('invalid');
    expect(await upload(server, asMedia(Buffer.from('<html><script>alert(1)</script>')))).toBe(
      'unsupportedMedia',
    );
    expect(await upload(server, asMedia(Buffer.alloc(0)))).toBe('unsupportedMedia');
    expect(await outcome(server.api.getMedia(server.token, key))).toBe('notFound');
  });

  test('an upload cannot run as a page or stay in a cache, whatever type it claimed', async () => {
    const { raw, token } = await serve();
    const { key, bytes } = asMedia(
      Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" onload="alert(1)"/>'),
    );
    await raw('PUT', `/media/${key}`, { token, body: bytes, headers: { 'Content-Type': 'text/html' } });
    const { headers } = await raw('GET', `/media/${key}`, { token });
    expect(Object.fromEntries(headers)).toMatchObject({
      'content-type': 'image/svg+xml',
      'content-security-policy': "default-src 'none'; sandbox",
      'content-disposition': 'attachment',
      'x-content-type-options': 'nosniff',
      'cache-control': 'private, no-store',
    });
  });

  test('uploads made at once cannot pass the quota, and sending a file again costs nothing', async () => {
    const server = await serve({ mediaQuota: 300 });
    const files = Array.from({ length: 8 }, () => picture(100));
    const outcomes = await Promise.all(files.map((file) => upload(server, file)));
    expect(outcomes.toSorted()).toEqual([...Array(3).fill('ok'), ...Array(5).fill('quotaExceeded')]);
    expect(await upload(server, files[outcomes.indexOf('ok')])).toBe('ok');
    expect(await upload({ ...server, ...(await server.signUp()) }, picture(300))).toBe('ok');

    for (const days of [0, 31]) await server.purge(NOW + days * DAY);
    expect(await upload(server, picture(300))).toBe('ok');
  });

  test('the server says which of many keys it lacks', async () => {
    const server = await serve();
    const held = picture();
    await upload(server, held);
    const others = Array.from({ length: 10_500 }, (_, index) => sha256(String(index)));
    expect(await server.api.missingMedia(server.token, [...others, held.key])).toEqual(others);
  });

  test('a file goes only after 30 days in which no record, even one that a supporter deleted, needed it', async () => {
    const server = await serve();
    const { api, token, purge } = server;
    const files = {
      used: picture(),
      deleted: picture(),
      stray: picture(),
      usedLate: picture(),
      askedFor: picture(),
    };
    for (const file of Object.values(files)) await upload(server, file);
    await api.push(token, [
      phrase({ imageKey: files.used.key }),
      phrase({ audioKey: files.deleted.key, deleted: true, editId: 'manage-1' }),
    ]);
    await api.push((await server.signUp()).token, [phrase({ imageKey: files.stray.key })]);

    async function heldAfter(days) {
      await purge(NOW + days * DAY);
      const found = await Promise.all(
        Object.values(files).map(({ key }) => outcome(api.getMedia(token, key))),
      );
      return Object.keys(files).filter((_, index) => found[index] === 'ok');
    }

    expect(await heldAfter(0)).toEqual(Object.keys(files));
    expect(await heldAfter(29)).toEqual(Object.keys(files));
    await api.push(token, [phrase({ imageKey: files.usedLate.key })]);
    await api.missingMedia(token, [files.askedFor.key]);
    expect(await heldAfter(31)).toEqual(['used', 'deleted', 'usedLate', 'askedFor']);
    expect(await heldAfter(62)).toEqual(['used', 'usedLate']);
  });
});
