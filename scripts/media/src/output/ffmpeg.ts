/** Encodes rendered images with ffmpeg. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { rmSync, statSync } from 'node:fs';
import { pipeline } from 'node:stream/promises';

import { FRAME_RATE } from '../motion/motion';
import type { Image } from '../render/image';

const MAX_VIDEO_BYTES = 200_000;
const MAX_STILL_BYTES = 16_500;
/** Tried in order until the file fits. */
const VIDEO_RATE_FACTORS = [22, 25, 28, 31, 34];
const STILL_QUALITIES = [84, 76, 66, 54, 40];

/** The BT.601 matrix represents the background colour exactly in 8 bits; BT.709 is one level off. */
const VIDEO_OPTIONS = [
  '-vf scale=flags=bicubic+accurate_rnd+full_chroma_int:out_color_matrix=smpte170m:out_range=tv',
  '-c:v libx264 -preset fast -threads 1 -g 600 -pix_fmt yuv420p -an -movflags +faststart',
  '-color_range tv -colorspace smpte170m -color_primaries bt709 -color_trc iec61966-2-1',
].join(' ');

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

export function encodeVideo(frames: Image[], outputPath: string): Promise<number> {
  const optionSets = VIDEO_RATE_FACTORS.map((rateFactor) => `${VIDEO_OPTIONS} -crf ${rateFactor}`);
  return encodeWithinLimit(frames, optionSets, MAX_VIDEO_BYTES, outputPath);
}

export function encodeStill(image: Image, outputPath: string): Promise<number> {
  const optionSets = STILL_QUALITIES.map(
    (quality) => `-c:v libwebp -pix_fmt bgra -compression_level 6 -quality ${quality}`,
  );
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
      ({ label }, index) => `drawtext=text='${label}':x=8:y=8:fontsize=18:enable='eq(n,${index})'`,
    ),
    `tile=${columnCount}x${cells.length / columnCount}:padding=4:color=white`,
  ];
  return runFfmpeg(
    cells.map(({ image }) => image),
    ['-vf', filters.join(), '-frames:v', '1'],
    outputPath,
  );
}
