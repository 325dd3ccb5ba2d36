/** Encodes rendered images with ffmpeg. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { rmSync, statSync } from 'node:fs';
import { pipeline } from 'node:stream/promises';

import { FRAME_RATE } from '../motion/motion';
import type { Image } from '../render/image';
import type { ThemeName } from '../render/palette';

const MAX_VIDEO_BYTES_PER_SECOND = 200_000 / 3;
const MAX_STILL_BYTES = 13_000;
/** Tried in order until the file fits. */
const VIDEO_RATE_FACTORS = [24, 26, 28, 31];
const STILL_RATE_FACTORS = [26, 29, 32, 35];

const VIDEO_OPTIONS = '-c:v libx264 -preset medium -tune animation -g 600 -an -movflags +faststart';
const STILL_OPTIONS = '-c:v libaom-av1 -still-picture 1 -cpu-used 6';

/** For each theme, the matrix that represents its background most closely in 8-bit limited range. */
const COLOR_MATRICES: Record<ThemeName, string> = { light: 'smpte170m', dark: 'bt709' };

function formatColorOptions(themeName: ThemeName): string {
  const matrix = COLOR_MATRICES[themeName];
  return [
    `-vf scale=flags=bicubic+accurate_rnd+full_chroma_int:out_color_matrix=${matrix}:out_range=tv`,
    `-pix_fmt yuv420p -color_range tv -colorspace ${matrix}`,
    '-color_primaries bt709 -color_trc iec61966-2-1',
  ].join(' ');
}

async function runFfmpeg(images: Image[], options: string[], outputPath: string): Promise<void> {
  const { width, height } = images[0];
  const input = `-v error -y -f rawvideo -pix_fmt rgb24 -r ${FRAME_RATE} -s ${width}x${height} -i -`;
  const ffmpeg = spawn('ffmpeg', [...input.split(' '), ...options, outputPath], {
    stdio: ['pipe', 'inherit', 'inherit'],
  });
  const [[exitCode]] = await Promise.all([
    once(ffmpeg, 'close'),
    pipeline(
      images.map(({ pixels }) => pixels),
      ffmpeg.stdin,
    ),
  ]);
  if (exitCode !== 0)
    throw new Error(`ffmpeg exited with code ${exitCode} for outputPath "${outputPath}"`);
}

/** Encodes with each of `optionSets` until the file has at most `maxBytes`; returns its size. */
async function encodeWithinLimit(
  images: Image[],
  optionSets: string[],
  maxBytes: number,
  outputPath: string,
): Promise<number> {
  for (const options of optionSets) {
    await runFfmpeg(images, options.split(' '), outputPath);
    const { size } = statSync(outputPath);
    if (size <= maxBytes) return size;
  }
  rmSync(outputPath);
  throw new Error(`outputPath "${outputPath}" exceeds ${maxBytes} bytes at the lowest quality`);
}

function listOptionSets(options: string, rateFactors: number[], themeName: ThemeName): string[] {
  const colorOptions = formatColorOptions(themeName);
  return rateFactors.map(
    (rateFactor) => `${colorOptions} ${options} -threads 1 -crf ${rateFactor}`,
  );
}

export function encodeVideo(
  frames: Image[],
  themeName: ThemeName,
  outputPath: string,
): Promise<number> {
  const optionSets = listOptionSets(VIDEO_OPTIONS, VIDEO_RATE_FACTORS, themeName);
  const maxBytes = Math.floor((MAX_VIDEO_BYTES_PER_SECOND * frames.length) / FRAME_RATE);
  return encodeWithinLimit(frames, optionSets, maxBytes, outputPath);
}

export function encodeStill(
  image: Image,
  themeName: ThemeName,
  outputPath: string,
): Promise<number> {
  const optionSets = listOptionSets(STILL_OPTIONS, STILL_RATE_FACTORS, themeName);
  return encodeWithinLimit([image], optionSets, MAX_STILL_BYTES, outputPath);
}

/** Tiles `cells` row by row into one PNG. Labels may contain letters, digits, spaces, dots and hyphens. */
export function encodeContactSheet(
  cells: { image: Image; label: string }[],
  columnCount: number,
  outputPath: string,
): Promise<void> {
  const filters = [
    ...cells.map(
      ({ label }, index) =>
        `drawtext=text='${label}':x=8:y=8:fontsize=18:fontcolor=gray:enable='eq(n,${index})'`,
    ),
    `tile=${columnCount}x${cells.length / columnCount}:padding=4:color=white`,
  ];
  return runFfmpeg(
    cells.map(({ image }) => image),
    ['-vf', filters.join(), '-frames:v', '1'],
    outputPath,
  );
}
