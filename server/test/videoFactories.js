import { execFileSync } from 'node:child_process';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { requireSuccess } from '@guzhi/dev/apiClient.js';
import { renderTestVideo } from '@guzhi/dev/renderTestVideo.js';

import { runInTemporaryDirectory } from '../src/features/media/temporaryDirectory.js';
import { uploadFile } from './mediaFactories.js';

/** Resolves to the bytes of a QuickTime file, as an iPhone sends. */
export const encodeVideo = (options) =>
  runInTemporaryDirectory(async (directory) =>
    readFile(await renderTestVideo(path.join(directory, 'video.mov'), options)),
  );

export const createTestVideo = async (user, options) =>
  requireSuccess(uploadFile(user, await encodeVideo(options)));

/** Sets the track's matrix to 90° clockwise. ffmpeg's option for this differs between versions. */
export const addRotationFlag = (bytes) => {
  const matrixOffset = bytes.lastIndexOf('tkhd') + 44;
  const rotatedBytes = Buffer.from(bytes);
  [0, 1, 0, -1, 0].forEach((value, index) =>
    rotatedBytes.writeInt32BE(value * 0x10000, matrixOffset + index * 4),
  );
  return rotatedBytes;
};

export const probeStreams = (bytes) =>
  runInTemporaryDirectory(async (directory) => {
    const filePath = path.join(directory, 'video');
    await writeFile(filePath, bytes);
    const probeArguments = ['-loglevel', 'error', '-show_streams', '-of', 'json', filePath];
    return JSON.parse(execFileSync('ffprobe', probeArguments)).streams;
  });
