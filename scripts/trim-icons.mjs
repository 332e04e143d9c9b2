import { mkdir, readFile, writeFile } from 'node:fs/promises';
import subsetFont from 'subset-font';
import { sourceFiles } from './files.mjs';
import { inProject } from './paths.mjs';

const VENDOR = 'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons';

/** Each icon set, and the code that names its icons. */
const ICON_SETS = { MaterialIcons: ['app'], MaterialCommunityIcons: ['app', 'node_modules/react-native-paper/src'] };

async function quotedWordsIn(folders) {
  const files = folders.flatMap(sourceFiles).filter(file => /\.tsx?$/.test(file));
  const code = await Promise.all(files.map(file => readFile(inProject(file), 'utf8')));
  return new Set(code.join().match(/(?<=['"`])[a-z\d-]+(?=['"`])/g));
}

/** Writes copies of the icon fonts and their tables that hold only the icons in use, and gives their folder. Whole, they weigh 1.9 MB. */
export async function trimIcons() {
  const folder = inProject('app/dist/icons');
  await mkdir(folder, { recursive: true });
  for (const [set, users] of Object.entries(ICON_SETS)) {
    const named = await quotedWordsIn(users);
    const table = JSON.parse(await readFile(inProject(VENDOR, `glyphmaps/${set}.json`), 'utf8'));
    const used = Object.fromEntries(Object.entries(table).filter(([name]) => named.has(name)));
    const font = await readFile(inProject(VENDOR, `Fonts/${set}.ttf`));
    await writeFile(`${folder}/${set}.json`, JSON.stringify(used));
    await writeFile(
      `${folder}/${set}.ttf`,
      await subsetFont(font, String.fromCodePoint(...Object.values(used)), { noLayoutClosure: true })
    );
  }
  return folder;
}
