import type { Markers } from './types';

export const markers: Markers = {
  get: (name) => localStorage.getItem(name),
  set: (name, value) => localStorage.setItem(name, value),
};
