import { readFile, writeFile } from 'node:fs/promises';
import subsetFont from 'subset-font';
import { exitWithMessage } from './prerequisites';

const CODE_POINTS_PATH = 'src/theme/iconCodePoints.json';
const FONT_PATH = 'assets/fonts/MaterialDesignIcons.ttf';

/** Rebuilds the icon font from the icons it already has and `newIconNames`. */
async function addIcons(newIconNames: string[]): Promise<void> {
  const existingIconNames = Object.keys(JSON.parse(await readFile(CODE_POINTS_PATH, 'utf8')));
  const stylesheet = await readFile(
    require.resolve('@mdi/font/css/materialdesignicons.css'),
    'utf8',
  );
  const hexCodePoints = new Map(
    [...stylesheet.matchAll(/\.mdi-([\w-]+)::before \{\s+content: "\\(\w+)"/g)].map(
      ([, name, hex]) => [name, hex],
    ),
  );

  const codePoints = Object.fromEntries(
    [...existingIconNames, ...newIconNames].sort().map((name) => {
      const hex =
        hexCodePoints.get(name) ?? exitWithMessage(`Material Design Icons has no icon "${name}"`);
      return [name, parseInt(hex, 16)];
    }),
  );

  const fullFont = await readFile(
    require.resolve('@mdi/font/fonts/materialdesignicons-webfont.ttf'),
  );
  const characters = String.fromCodePoint(...Object.values(codePoints));
  await writeFile(FONT_PATH, await subsetFont(fullFont, characters, { targetFormat: 'sfnt' }));
  await writeFile(CODE_POINTS_PATH, `${JSON.stringify(codePoints, null, 2)}\n`);
}

void addIcons(process.argv.slice(2));
