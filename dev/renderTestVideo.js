import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** Writes a video whose left half is red and right half blue. The extension picks the container. */
export const renderTestVideo = async (outputPath, options = {}) => {
  const { durationSec = 1, width = 320, height = 180, frameRate = 2 } = options;
  const { codec = 'libx264', pixelFormat = 'yuv420p', audioCodec, extraArguments = [] } = options;
  const picture = `color=blue:s=${width}x${height}:r=${frameRate},drawbox=w=iw/2:c=red:t=fill`;

  const ffmpegArguments = [
    ['-loglevel', 'error', '-f', 'lavfi', '-i', picture],
    audioCodec ? ['-f', 'lavfi', '-i', 'sine', '-c:a', audioCodec] : [],
    ['-t', durationSec, '-c:v', codec, '-preset', 'ultrafast', '-pix_fmt', pixelFormat],
    [...extraArguments, outputPath],
  ];
  await promisify(execFile)('ffmpeg', ffmpegArguments.flat());
  return outputPath;
};
