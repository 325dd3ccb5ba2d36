import { execFileSync } from 'node:child_process';
import { copyFileSync, existsSync, readFileSync, writeFileSync } from 'node:fs';

import subsetFont from 'subset-font';

const IONICONS_DIRECTORY = 'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons';
const TEXT_FONT_DIRECTORY = 'node_modules/@expo-google-fonts/plus-jakarta-sans';
const TEXT_FONT_WEIGHTS = ['400Regular', '500Medium', '600SemiBold'];
const OUTPUT_DIRECTORY = 'assets/fonts';
const GLYPH_MAP_PATH = 'src/theme/iconGlyphs.json';
const SOURCE_PATHSPECS = ['app', 'src/components', 'dev/panel', 'dev/browser', ':!*/__tests__/*'];
const QUOTED_NAME_PATTERN = /(?<=['"])[a-z][a-z-]*(?=['"])/g;

/** Latin, punctuation, currency signs, arrows and the minus sign. The system's font draws the rest. */
const TEXT_CODE_POINT_RANGES = [
  [0x20, 0x17f],
  [0x2010, 0x203a],
  [0x20a0, 0x20bf],
  [0x2190, 0x2193],
  [0x2212, 0x2212],
] as const;

async function writeSubset(
  sourcePath: string,
  fileName: string,
  codePoints: number[],
): Promise<void> {
  const text = String.fromCodePoint(...codePoints);
  const font = await subsetFont(readFileSync(sourcePath), text, { targetFormat: 'sfnt' });
  writeFileSync(`${OUTPUT_DIRECTORY}/${fileName}`, font);
  console.log(`${fileName}: ${font.length} bytes`);
}

/** Returns every quoted word in the screens' source. Some are icon names only by coincidence. */
function listQuotedNames(): string[] {
  const gitArguments = ['ls-files', '-z', '--cached', '--others', '--', ...SOURCE_PATHSPECS];
  return execFileSync('git', gitArguments, { encoding: 'utf8' })
    .split('\0')
    .filter((filePath) => existsSync(filePath))
    .flatMap((filePath) => readFileSync(filePath, 'utf8').match(QUOTED_NAME_PATTERN) ?? []);
}

/** Cuts Ionicons to the icons that the source names, and writes the map that types those names. */
async function generateIcons(): Promise<void> {
  const allGlyphs: Record<string, number> = JSON.parse(
    readFileSync(`${IONICONS_DIRECTORY}/glyphmaps/Ionicons.json`, 'utf8'),
  );
  const quotedNames = new Set(listQuotedNames());
  const glyphs = Object.entries(allGlyphs).filter(([name]) => quotedNames.has(name));
  const codePoints = glyphs.map(([, codePoint]) => codePoint);
  await writeSubset(`${IONICONS_DIRECTORY}/Fonts/Ionicons.ttf`, 'icons.ttf', codePoints);
  writeFileSync(GLYPH_MAP_PATH, `${JSON.stringify(Object.fromEntries(glyphs), null, 2)}\n`);
}

/** Playfair Display stays whole: its licence reserves the name for the unmodified font. */
async function generateTextFonts(): Promise<void> {
  const codePoints = TEXT_CODE_POINT_RANGES.flatMap(([first, last]) =>
    Array.from({ length: last - first + 1 }, (_, offset) => first + offset),
  );
  for (const weight of TEXT_FONT_WEIGHTS) {
    const fileName = `PlusJakartaSans_${weight}.ttf`;
    await writeSubset(`${TEXT_FONT_DIRECTORY}/${weight}/${fileName}`, fileName, codePoints);
  }
  copyFileSync(
    `${TEXT_FONT_DIRECTORY}/LICENSE_FONT`,
    `${OUTPUT_DIRECTORY}/PlusJakartaSans.license`,
  );
}

void generateIcons().then(generateTextFonts);
