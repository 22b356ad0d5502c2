/** Each translation is loaded when it is first needed. English is always there. */
export const TRANSLATIONS: Record<string, () => Promise<{ default: object }>> = {
  ar: () => import('./locales/ar.json'),
  zh: () => import('./locales/zh.json'),
};
