import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';

/** Bytecode plus assets, in bytes. */
export const EXPORT_SIZE_BUDGETS = { android: 10_000_000, ios: 9_400_000 } as const;

type Platform = keyof typeof EXPORT_SIZE_BUDGETS;

interface PlatformFiles {
  bundle: string;
  assets: { path: string }[];
}

export interface PlatformExport {
  platform: Platform;
  byteCount: number;
  /** The path of every module in the bundle, from the project root with a leading slash. */
  modulePaths: string[];
}

function readOutputJson<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, filePath), 'utf8')) as Content;
}

function describeExport(platform: Platform, { bundle, assets }: PlatformFiles): PlatformExport {
  const filePaths = [...new Set([bundle, ...assets.map((asset) => asset.path)])];
  return {
    platform,
    byteCount: filePaths.reduce(
      (sum, filePath) => sum + statSync(path.join(OUTPUT_DIRECTORY, filePath)).size,
      0,
    ),
    modulePaths: readOutputJson<{ sources: string[] }>(`${bundle}.map`).sources,
  };
}

/** Builds the production entry for both phones into dist/, and describes the result. */
export function exportProductionApp(): PlatformExport[] {
  const platforms = Object.keys(EXPORT_SIZE_BUDGETS) as Platform[];
  const platformArguments = platforms.flatMap((platform) => ['--platform', platform]);
  execFileSync('npx', ['expo', 'export', ...platformArguments, '--source-maps'], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const { fileMetadata } = readOutputJson<{ fileMetadata: Record<Platform, PlatformFiles> }>(
    'metadata.json',
  );
  return platforms.map((platform) => describeExport(platform, fileMetadata[platform]));
}
