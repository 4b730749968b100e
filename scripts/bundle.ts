import path from 'node:path';
import { buildReleaseBundle, PLATFORMS } from './releaseBundle';

const BYTES_PER_MEGABYTE = 1_000_000;

try {
  for (const platform of PLATFORMS) {
    const { bytecodePath, byteCount } = buildReleaseBundle(platform);
    const megabytes = (byteCount / BYTES_PER_MEGABYTE).toFixed(2);
    const relativePath = path.relative(process.cwd(), bytecodePath);
    console.log(
      `${platform}: ${megabytes} MB of Hermes bytecode in ${relativePath}`
    );
  }
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
