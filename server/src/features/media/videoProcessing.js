import { existsSync } from 'node:fs';
import path from 'node:path';

import { MAX_VIDEO_DURATION_SEC } from '@guzhi/contract/limits';
import { isVideoTooLong } from '@guzhi/contract/media';
import pLimit from 'p-limit';

import { ApiError } from '../../http/ApiError.js';
import { fitSize } from './fitSize.js';
import { createThumbnail } from './thumbnails.js';

const ALLOWED_CODECS = ['h264', 'hevc', 'vp9', 'av1', 'mpeg4'];
const PORTABLE_PIXEL_FORMATS = ['yuv420p', 'yuvj420p'];

// 720p. Chroma subsampling needs even sides.
const SIZE_LIMITS = { maxShortSide: 720, maxLongSide: 1280, step: 2 };

const limitConcurrency = pLimit(2);

const checkVideo = ({ codec, durationSec }) => {
  if (isVideoTooLong(durationSec)) {
    const message = `duration (${durationSec} s) must be <= ${MAX_VIDEO_DURATION_SEC} s`;
    throw new ApiError('video_too_long', message);
  }
  if (!ALLOWED_CODECS.includes(codec)) {
    const message = `video codec (${codec}) must be one of ${ALLOWED_CODECS.join(', ')}`;
    throw new ApiError('unsupported_media', message);
  }
};

const isPortable = ({ codec, pixelFormat, isHdr, width, height }) =>
  codec === 'h264' &&
  PORTABLE_PIXEL_FORMATS.includes(pixelFormat) &&
  !isHdr &&
  Math.min(width, height) <= SIZE_LIMITS.maxShortSide &&
  Math.max(width, height) <= SIZE_LIMITS.maxLongSide;

export const getPlaybackSize = (video) => fitSize(video, SIZE_LIMITS);

const createVideoThumbnail = async (videoProcessor, video, outputDirectory) => {
  const size = getPlaybackSize(video);
  const framePath = path.join(outputDirectory, 'frame.png');
  await videoProcessor.extractFirstFrame(video, size, framePath);
  if (!existsSync(framePath)) throw new ApiError('invalid_media', 'file has no decodable frame');
  return createThumbnail(framePath, size, outputDirectory);
};

/** Writes a fast-start MP4 without metadata, and its thumbnail, into `outputDirectory`. */
export const processVideo = (videoProcessor, inputPath, outputDirectory) =>
  limitConcurrency(async () => {
    if (!videoProcessor) throw new ApiError('video_unavailable', 'ffmpeg is not installed');
    const video = await videoProcessor.probeVideo(inputPath);
    checkVideo(video);

    const filePath = path.join(outputDirectory, 'video.mp4');
    const steps = [
      createVideoThumbnail(videoProcessor, video, outputDirectory),
      videoProcessor.remuxVideo(video, filePath),
    ];
    // If one step fails, the other must end before the caller deletes `outputDirectory`.
    await Promise.allSettled(steps);
    const [thumbnail] = await Promise.all(steps);
    return {
      filePath,
      width: video.width,
      height: video.height,
      durationSec: Math.max(1, Math.round(video.durationSec)),
      needsTranscoding: !isPortable(video),
      ...thumbnail,
    };
  });
