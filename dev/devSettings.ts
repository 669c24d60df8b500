import { existsSync } from 'node:fs';

export interface DevSettings {
  previewPort: number;
  /** The backend's address for the app. */
  backendUrl: string;
}

/** Adds the variables of `.env` that the environment does not set. */
export function loadEnvFile(): void {
  if (existsSync('.env')) {
    process.loadEnvFile();
  }
}

export function loadDevSettings(): DevSettings {
  loadEnvFile();
  const { API_BASE_URL, PORT, PREVIEW_PORT } = process.env;
  return {
    previewPort: Number(PREVIEW_PORT || 4001),
    backendUrl: API_BASE_URL || `http://127.0.0.1:${PORT || 4000}`,
  };
}
