import { fileURLToPath } from 'node:url';

/** The path of something that `npm run build` made. This file and the bundle, dist/server/cli.js, both lie two folders deep. */
export const builtFile = (name: string): string => fileURLToPath(new URL(`../../dist/${name}`, import.meta.url));
