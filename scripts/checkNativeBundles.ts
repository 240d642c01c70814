// Checks the output of `expo export` for development code, and reports each bundle's size.
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

interface PlatformMetadata {
  bundle: string;
  assets: { path: string }[];
}

const OUTPUT_DIRECTORY = 'output/native';
const FORBIDDEN_SOURCE =
  /^\/?(dev|test|scripts)\/|node_modules\/(sql\.js|idb-keyval|react-native-web)\//;

function readJson<Content>(relativePath: string): Content {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

function formatTotalSize(relativePaths: string[]): string {
  const sizes = [...new Set(relativePaths)].map(
    (file) => statSync(path.join(OUTPUT_DIRECTORY, file)).size,
  );
  return `${(sizes.reduce((sum, size) => sum + size, 0) / 1e6).toFixed(2)} MB`;
}

const { fileMetadata } = readJson<{ fileMetadata: Record<string, PlatformMetadata> }>(
  'metadata.json',
);

for (const [platform, { bundle, assets }] of Object.entries(fileMetadata)) {
  const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);
  // This also proves that the source paths have the form that FORBIDDEN_SOURCE expects.
  if (!sources.some((source) => /^\/?device\/deviceServices\.ts$/.test(source))) {
    throw new Error(`The ${platform} bundle does not contain device/deviceServices.ts`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(
      `The ${platform} bundle contains development code: ${forbiddenSources.join(', ')}`,
    );
  }
  console.log(
    `${platform}: bytecode ${formatTotalSize([bundle])}, assets ${formatTotalSize(assets.map((asset) => asset.path))}`,
  );
}
