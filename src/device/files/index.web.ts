import { getDocumentAsync } from 'expo-document-picker';

import { download } from './download';
import { pickedBlob } from './pickedBlob';
import type { Files } from './types';

export const createFiles = (): Files => ({
  async pick() {
    const { assets } = await getDocumentAsync({ base64: false, multiple: true });
    return (assets ?? []).flatMap(({ file }) => (file ? pickedBlob(file.name, file) : []));
  },
  async decodeAudio(bytes, sampleRate) {
    const buffer = await new OfflineAudioContext(1, 1, sampleRate).decodeAudioData(bytes.slice().buffer);
    // The voice may be on either channel, so they are mixed.
    const mixer = new OfflineAudioContext(1, buffer.length, sampleRate);
    const source = new AudioBufferSourceNode(mixer, { buffer });
    source.connect(mixer.destination);
    source.start();
    return (await mixer.startRendering()).getChannelData(0);
  },
  async freeSpace() {
    // Safari gained `estimate` in version 17.
    const { quota = Infinity, usage = 0 } = (await navigator.storage.estimate?.()) ?? {};
    return quota - usage;
  },
  async writeZip(name, fill) {
    const blob = await (await import('./blobZip')).writeBlobZip(fill);
    return { name, save: async () => download(name, blob) };
  },
  tidy: async () => undefined,
});
