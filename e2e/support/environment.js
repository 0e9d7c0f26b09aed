const BASE_PORT = Number(process.env.E2E_PORT ?? 8710);

export const API_PORT = BASE_PORT;
export const APP_PORT = BASE_PORT + 1;
export const CONSOLE_PORT = BASE_PORT + 2;
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const APP_URL = `http://127.0.0.1:${APP_PORT}`;
export const CONSOLE_URL = `http://127.0.0.1:${CONSOLE_PORT}`;
