/** Defined in vite.config.mts from PORT. */
declare const __DEV_SERVER_URL__: string;

export const API_URL =
  globalThis.crewpinPreviewConfig?.apiUrl ?? __DEV_SERVER_URL__;
