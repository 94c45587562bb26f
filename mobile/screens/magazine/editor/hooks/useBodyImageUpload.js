import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { useAdapters } from '../../../../hooks/useAdapters';
import { uploadMedia } from '../../../../services/mediaApi';
import { showErrorToast } from '../../../../utils/toast';

/** `pickImage()` picks one image, uploads it, and calls `onUploaded(media)`. */
export const useBodyImageUpload = (onUploaded) => {
  const { mediaPicker, transport } = useAdapters();
  const [percent, setPercent] = useState(null);
  const abortControllerRef = useRef(null);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  const mutation = useMutation({
    mutationFn: async () => {
      const [file] = await mediaPicker.pickImages({ limit: 1 });
      if (!file) return;
      abortControllerRef.current = new AbortController();
      const media = await uploadMedia(await transport.createFilePart(file), {
        signal: abortControllerRef.current.signal,
        onProgress: (fraction) => setPercent(Math.floor(fraction * 100)),
      });
      onUploaded(media);
    },
    onSettled: () => setPercent(null),
  });

  return {
    pickImage: () => mutation.mutate(undefined, { onError: showErrorToast }),
    isUploading: mutation.isPending,
    percent,
  };
};
