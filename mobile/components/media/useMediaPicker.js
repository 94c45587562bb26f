import { MAX_VIDEO_BYTES, MAX_VIDEO_DURATION_SEC } from '@guzhi/contract/limits';
import { isVideoTooLong } from '@guzhi/contract/media';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../hooks/useAdapters';
import { getErrorMessage } from '../../utils/errorMessages';
import { formatDuration } from './mediaFormat';

const countMegabytes = (byteCount) => Math.ceil(byteCount / 1024 ** 2);

/** A picker may not know the duration. The server then decides. */
const getVideoErrorMessage = ({ durationMs, byteCount }, t) => {
  if (durationMs && isVideoTooLong(durationMs / 1000)) {
    return t('media.videoTooLong', {
      duration: formatDuration(durationMs / 1000),
      minutes: MAX_VIDEO_DURATION_SEC / 60,
    });
  }
  if (byteCount > MAX_VIDEO_BYTES) {
    return t('media.videoTooLarge', {
      megabytes: countMegabytes(byteCount),
      maxMegabytes: countMegabytes(MAX_VIDEO_BYTES),
    });
  }
  return null;
};

/** Adds picked files to `uploads`. `errorMessage` explains a refused file or a failed upload. */
export const useMediaPicker = ({ items, maxImageCount, addFiles }) => {
  const { t } = useTranslation();
  const { mediaPicker, crashReporter } = useAdapters();
  const [isPicking, setIsPicking] = useState(false);
  const [pickErrorMessage, setPickErrorMessage] = useState(null);

  const shouldReplace = maxImageCount === 1;

  const runPicker = async (pickFiles, options) => {
    setIsPicking(true);
    setPickErrorMessage(null);
    try {
      await addFiles(pickFiles(), options);
    } catch (error) {
      crashReporter.recordError(error);
      setPickErrorMessage(t('media.pickFailed'));
    }
    setIsPicking(false);
  };

  const pickImages = async () => {
    const limit = shouldReplace ? 1 : maxImageCount - items.length;
    // The picker of an older Android version ignores the limit.
    return (await mediaPicker.pickImages({ limit })).slice(0, limit);
  };

  const pickVideo = async () => {
    const video = await mediaPicker.pickVideo();
    if (!video) return [];
    const errorMessage = getVideoErrorMessage(video, t);
    setPickErrorMessage(errorMessage);
    return errorMessage ? [] : [video];
  };

  const uploadError = items.find((item) => item.status === 'failed')?.error;

  return {
    isPicking,
    errorMessage: pickErrorMessage ?? (uploadError && getErrorMessage(uploadError, t)),
    pickImages: () => runPicker(pickImages, { shouldReplace }),
    pickVideo: () => runPicker(pickVideo),
  };
};
