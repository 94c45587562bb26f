import { spawnSync } from 'node:child_process';

const PROGRAMS = [
  { name: 'weed', versionArgument: 'version', product: 'SeaweedFS' },
  { name: 'pg_dump', versionArgument: '--version', product: 'PostgreSQL' },
  { name: 'ffmpeg', versionArgument: '-version', product: 'FFmpeg' },
];

export default function checkPrograms() {
  for (const { name, versionArgument, product } of PROGRAMS) {
    if (spawnSync(name, [versionArgument]).error) {
      throw new Error(`${name} (from ${product}) must be on the PATH to run the cluster tests`);
    }
  }
}
