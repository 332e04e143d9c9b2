import { join } from 'node:path';

/** The path of something that `npm run build` made. This file and the bundle, dist/server/cli.js, both lie two folders deep. */
export const builtFile = (name: string): string => join(__dirname, '../../dist', name);
