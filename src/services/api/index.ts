export const createApi = (serverUrl: string) => ({ serverUrl });
export type Api = ReturnType<typeof createApi>;
