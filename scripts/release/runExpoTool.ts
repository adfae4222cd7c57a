import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.join(__dirname, '../..');

/** Runs `expo` or `expo-modules-autolinking` without a network and returns its standard output. */
export function runExpoTool(tool: 'cli' | 'autolinking', parameters: string[], directory = PROJECT_DIRECTORY): string {
  return execFileSync(process.execPath, [require.resolve(`expo/bin/${tool}`), ...parameters], {
    cwd: directory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}
