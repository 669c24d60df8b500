import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import plist from 'plist';

const ROOT_DIRECTORY = join(import.meta.dirname, '../..');

export const ANDROID_DIRECTORY = 'android/app/src/main';
export const IOS_DIRECTORIES = [
  'ios/Rangeline',
  'ios/RangelineWidgets',
  'ios/Shared',
];

export function readText(path: string): string {
  return readFileSync(join(ROOT_DIRECTORY, path), 'utf8');
}

export function readPlist(path: string) {
  return plist.parse(readText(path));
}

/** Returns the sorted paths below `directories` that match, relative to the repository. */
export function listPaths(directories: string[], pattern: RegExp): string[] {
  return directories
    .flatMap(directory =>
      readdirSync(join(ROOT_DIRECTORY, directory), {
        recursive: true,
        encoding: 'utf8',
      }).map(path => join(directory, path)),
    )
    .filter(path => pattern.test(path))
    .sort();
}

/** Returns the first capture group of each match. */
export function findCaptures(text: string, pattern: RegExp): string[] {
  return Array.from(text.matchAll(pattern), match => match[1]);
}
