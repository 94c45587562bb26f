import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { MAX_VIDEO_DURATION_SEC } from '@guzhi/contract/limits';

import { ApiError } from '../http/ApiError.js';
import { MINUTE_MS, SECOND_MS } from '../time.js';
import { parseVideoProbe } from './parseVideoProbe.js';

const execFileAsync = promisify(execFile);

const DEFAULT_TIMEOUT_MS = 45 * SECOND_MS;
const TRANSCODE_TIMEOUT_MS = 60 * MINUTE_MS;
const MAX_FRAME_PIXELS = 4096 * 4096;

// Without the allow-lists, a playlist could make ffmpeg read other files or open URLs.
const INPUT_OPTIONS = [
  ['-loglevel', 'error'],
  ['-protocol_whitelist', 'file'],
  ['-format_whitelist', 'mov'],
  ['-max_pixels', MAX_FRAME_PIXELS],
  ['-threads', 2],
];

const H264_OPTIONS = [
  ['-c:v', 'libx264'],
  ['-preset', 'veryfast'],
  ['-crf', 24],
  ['-maxrate', '2500k'],
  ['-bufsize', '5000k'],
  ['-pix_fmt', 'yuv420p'],
  ['-fpsmax', 30],
  ['-threads', 2],
];

const HDR_TO_SDR_FILTERS = [
  'zscale=transfer=linear:npl=100',
  'format=gbrpf32le',
  'zscale=primaries=bt709',
  'tonemap=hable:desat=0',
  'zscale=transfer=bt709:matrix=bt709:range=limited',
  'format=yuv420p',
];

const runProgram = async (program, options, timeout = DEFAULT_TIMEOUT_MS) => {
  try {
    return await execFileAsync(program, options.flat(Infinity), { timeout, killSignal: 'SIGKILL' });
  } catch (error) {
    // `code` is the exit status, unless the program was killed or could not start.
    const isInputFault = Number.isInteger(error.code) && !error.stderr.includes('No space left');
    const message = `${program} failed with ${error.code ?? error.signal}`;
    throw isInputFault
      ? new ApiError('invalid_media', `file must be an intact video of at most 4K: ${message}`)
      : new ApiError('video_unavailable', message);
  }
};

const runFfmpeg = (video, outputOptions, timeoutMs) =>
  runProgram(
    'ffmpeg',
    ['-nostdin', ['-filter_threads', 2], INPUT_OPTIONS, ['-i', video.filePath], outputOptions],
    timeoutMs,
  );

const buildFilterOptions = (video, { width, height }) => {
  const filters = [`scale=${width}:${height}`, 'setsar=1'];
  return ['-vf', filters.concat(video.isHdr ? HDR_TO_SDR_FILTERS : []).join(',')];
};

const buildAudioOptions = ({ streamIndex, codec }) => [
  ['-map', `0:${streamIndex}`],
  codec === 'aac' ? ['-c:a', 'copy'] : ['-c:a', 'aac', '-ac', 2],
];

// Tags, chapters and data tracks can each hold a location, so only picture and sound are mapped.
const buildMp4Options = (video) => [
  ['-map', `0:${video.streamIndex}`],
  video.audio ? buildAudioOptions(video.audio) : [],
  ['-map_metadata', -1],
  ['-map_chapters', -1],
  // A header can understate the duration.
  ['-t', MAX_VIDEO_DURATION_SEC + 1],
  ['-movflags', '+faststart'],
];

export const isFfmpegInstalled = async () => {
  const results = await Promise.allSettled(
    ['ffmpeg', 'ffprobe'].map((program) => execFileAsync(program, ['-version'])),
  );
  return results.every(({ status }) => status === 'fulfilled');
};

/** `video` is a result of `probeVideo`, and `size` is an upright `{width, height}`. */
export const ffmpegVideoProcessor = {
  async probeVideo(filePath) {
    const options = [INPUT_OPTIONS, '-show_streams', '-show_format', ['-of', 'json']];
    const { stdout } = await runProgram('ffprobe', [options, ['-i', filePath]]);
    const video = parseVideoProbe(JSON.parse(stdout));
    if (!video) throw new ApiError('invalid_media', 'file must have a video track of at most 4K');
    return video;
  },

  async remuxVideo(video, outputPath) {
    // Apple's players accept HEVC only with this tag.
    const tagOptions = video.codec === 'hevc' ? ['-tag:v', 'hvc1'] : [];
    const copyOptions = ['-xerror', ['-c:v', 'copy'], tagOptions];
    await runFfmpeg(video, [copyOptions, buildMp4Options(video), outputPath]);
  },

  async extractFirstFrame(video, size, outputPath) {
    const frameOptions = ['-map', `0:${video.streamIndex}`, '-frames:v', 1];
    await runFfmpeg(video, [frameOptions, buildFilterOptions(video, size), outputPath]);
  },

  async transcodeVideo(video, size, outputPath) {
    const options = [buildFilterOptions(video, size), H264_OPTIONS, buildMp4Options(video)];
    await runFfmpeg(video, [options, outputPath], TRANSCODE_TIMEOUT_MS);
  },
};
