export const API_PORT = Number(process.env.API_PORT ?? 3001);
export const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8082);

export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const SMALL_PHONE_VIEWPORT = { width: 360, height: 640 };
