import { loadAsync } from 'expo-font';

export const loadFonts = (files: Record<string, number>) => loadAsync(files);
