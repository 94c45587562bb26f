import { MAX_VIDEO_DURATION_SEC } from '@guzhi/contract/limits';
import { useTranslation } from 'react-i18next';

import { isVideoItem } from '../../services/uploads/uploadItems';
import Field from '../Field';
import AddTile from './AddTile';
import TileGrid from './TileGrid';
import UploadTile from './UploadTile';
import { useMediaPicker } from './useMediaPicker';

/** The tiles of a `useUploads` result. */
const MediaField = ({ uploads, allowsVideo = false, error, ...fieldProps }) => {
  const { t } = useTranslation();
  const { isPicking, errorMessage, pickImages, pickVideo } = useMediaPicker(uploads);
  const { items, maxImageCount, retry, removeItem } = uploads;
  const isEmpty = items.length === 0;
  const hasVideo = items.some(isVideoItem);
  const canAddVideo = allowsVideo && isEmpty;
  const limits = { imageCount: maxImageCount, minutes: MAX_VIDEO_DURATION_SEC / 60 };

  return (
    <Field
      counter={isEmpty || hasVideo ? null : `${items.length}/${maxImageCount}`}
      hint={canAddVideo && t('media.limitsHint', limits)}
      error={errorMessage ?? error}
      {...fieldProps}
    >
      <TileGrid>
        {items.map((item, index) => (
          <UploadTile
            key={item.id}
            item={item}
            index={index}
            onRetry={retry}
            onRemove={removeItem}
          />
        ))}
        {!hasVideo && items.length < maxImageCount && (
          <AddTile
            icon="images-outline"
            label={t('media.addPhotos')}
            isLoading={isPicking}
            onPress={pickImages}
          />
        )}
        {canAddVideo && (
          <AddTile
            icon="videocam-outline"
            label={t('media.addVideo')}
            isLoading={isPicking}
            onPress={pickVideo}
          />
        )}
      </TileGrid>
    </Field>
  );
};

export default MediaField;
