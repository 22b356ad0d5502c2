import { expect, test } from 'vitest';

import { messageOf } from '@/services/typing';
import { startAccess } from '@test/scanning';

test('asked to read back or spell a password, the voice says only the name of its field', async () => {
  const { access, device, fieldEntry, talk, wait } = await startAccess({ auditoryPreview: true });
  fieldEntry.open({ label: 'Password', kind: 'password', value: 'hush', onChange() {} });
  talk.bringToFront(
    talk.newWriter({ lang: 'en', secret: true, message: messageOf({ text: 'hush', lang: 'en' }) }),
  );
  access.readBack();
  access.spellWord();
  await wait(5000);
  expect(device.sound.said.map(({ text }) => text)).toEqual(['Password', 'Password']);
});
