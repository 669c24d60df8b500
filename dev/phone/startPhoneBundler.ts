import { fork } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { readEnvironment } from '../../server/src/config';
import type { DevSettings } from '../devSettings';

const CLI_PATH = fileURLToPath(
  new URL('../../node_modules/react-native/cli.js', import.meta.url),
);

export interface PhoneBundler {
  url: string;
  isRunning(): boolean;
}

/** Runs `react-native start` until this process exits. */
export function startPhoneBundler({
  host,
  backendPort,
}: DevSettings): PhoneBundler {
  const { API_BASE_URL, RCT_METRO_PORT } = readEnvironment();
  // Not interactive, because Metro would otherwise keep Ctrl+C from this process.
  const metroProcess = fork(
    CLI_PATH,
    ['start', '--no-interactive', '--host', host],
    {
      execArgv: [],
      env: {
        ...process.env,
        API_BASE_URL: API_BASE_URL || `http://localhost:${backendPort}`,
      },
    },
  );
  process.on('exit', () => metroProcess.kill());
  return {
    url: `http://${host}:${RCT_METRO_PORT || 8081}`,
    isRunning: () => metroProcess.exitCode === null,
  };
}
