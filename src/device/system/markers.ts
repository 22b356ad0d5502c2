import { File, Paths } from 'expo-file-system';

import type { Markers } from './types';

const fileOf = (name: string) => new File(Paths.document, `${name}.marker`);

export const markers: Markers = {
  get(name) {
    const file = fileOf(name);
    return (file.exists && file.textSync()) || null;
  },
  set(name, value) {
    const file = fileOf(name);
    if (!file.exists) file.create();
    file.write(value);
  },
};
