import { readEnvironment } from '../server/src/config';

export interface DevSettings {
  /** The address that the backend and the phone's Metro bind to. */
  host: string;
  backendPort: number;
  previewPort: number;
}

export function loadDevSettings(): DevSettings {
  const { HOST, PORT, PREVIEW_PORT } = readEnvironment();
  return {
    host: HOST || '127.0.0.1',
    backendPort: Number(PORT || 4000),
    previewPort: Number(PREVIEW_PORT || 4001),
  };
}
