import path from 'node:path';

import type { StackName } from './addresses';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');

/** Auth and Firestore data of the dev stack, kept between runs. */
export const DATA_DIRECTORY = path.join(ROOT_DIRECTORY, '.dev-data');

/** Generated files and logs. The Functions emulator would not watch a path with a dot directory. */
export function getOutputDirectory(stackName: StackName): string {
  return path.join(DEV_DIRECTORY, 'dist', stackName);
}
