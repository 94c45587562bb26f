import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import Field from '../Field';
import Touchable from '../Touchable';
import AddTile from './AddTile';
import RemoveButton from './RemoveButton';
import UploadImage from './UploadImage';
import UploadStatus from './UploadStatus';
import { useMediaPicker } from './useMediaPicker';

const AVATAR_SIZE = 104;
const BORDER_RADII = { avatar: AVATAR_SIZE / 2, cover: radii.lg };

/** The one image of `useUploads({maxImageCount: 1})`. `shape` is `avatar` or `cover`. */
const ImageField = ({ uploads, shape, error, ...fieldProps }) => {
  const { t } = useTranslation();
  const { isPicking, errorMessage, pickImages } = useMediaPicker(uploads);
  const [item] = uploads.items;
  const cornerStyle = { borderRadius: BORDER_RADII[shape] };

  return (
    <Field error={errorMessage ?? error} {...fieldProps}>
      <View style={styles[shape]}>
        {item ? (
          <>
            <View style={[styles.picture, cornerStyle]}>
              <Touchable
                aria-label={t(`media.changeImage.${shape}`)}
                disabled={isPicking}
                onPress={pickImages}
                style={StyleSheet.absoluteFill}
              >
                <UploadImage item={item} />
              </Touchable>
              <UploadStatus item={item} onRetry={uploads.retry} />
            </View>
            <RemoveButton
              label={t(`media.removeImage.${shape}`)}
              onPress={() => uploads.removeItem(item.id)}
              style={shape === 'avatar' && styles.avatarRemoveButton}
            />
          </>
        ) : (
          <AddTile
            icon="camera-outline"
            label={t(`media.addImage.${shape}`)}
            isLoading={isPicking}
            onPress={pickImages}
            style={cornerStyle}
          />
        )}
      </View>
    </Field>
  );
};

const styles = StyleSheet.create({
  avatar: { width: AVATAR_SIZE, height: AVATAR_SIZE, alignSelf: 'center' },
  cover: { width: '100%', aspectRatio: 16 / 9 },
  picture: { flex: 1, overflow: 'hidden', backgroundColor: colors.input },
  avatarRemoveButton: { top: -spacing.xs, right: -spacing.xs },
});

export default ImageField;
