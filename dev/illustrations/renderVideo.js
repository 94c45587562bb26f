import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { renderIllustration } from './renderImages.js';

const FFMPEG_ARGUMENTS = [
  ['-i', 'input.jpg'],
  ['-vf', "zoompan=z='1+on/500':x='(iw-iw/zoom)/2':y='(ih-ih/zoom)/2':d=192:fps=24:s=640x480"],
  ['-c:v', 'libx264', '-preset', 'ultrafast', '-pix_fmt', 'yuv420p', 'output.mp4'],
].flat();

/** Resolves to an 8-second MP4 that zooms into an illustration. */
export const renderVideo = async (subject, variant) => {
  const directory = await mkdtemp(path.join(tmpdir(), 'guzhi-video-'));
  try {
    await writeFile(path.join(directory, 'input.jpg'), await renderIllustration(subject, variant));
    await promisify(execFile)('ffmpeg', FFMPEG_ARGUMENTS, { cwd: directory });
    return await readFile(path.join(directory, 'output.mp4'));
  } finally {
    await rm(directory, { recursive: true });
  }
};
