import ImageOff from 'lucide-react-native/icons/image-off';
import { Image, StyleSheet, View } from 'react-native';
import { usePhotosQuery, usePhotoUriQuery } from '../../store/queries/photos';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Spinner } from '../common/Spinner';

interface Props {
  photoId: string;
  resizeMode: 'cover' | 'contain';
}

/** Fills its parent with the photo, or says that it cannot be fetched. */
export function StoredPhoto({ photoId, resizeMode }: Props) {
  const photos = usePhotosQuery();
  const isRecordLoading = !photos.data && !photos.error && !photos.isPaused;
  const storageKey = photos.data?.find(
    photo => photo.id === photoId,
  )?.storageKey;
  const { data: uri, isLoading } = usePhotoUriQuery(storageKey);

  if (uri) {
    return (
      <Image
        testID="stored-photo"
        source={{ uri }}
        resizeMode={resizeMode}
        style={styles.fill}
      />
    );
  }
  return (
    <View style={[styles.fill, styles.placeholder]}>
      {isRecordLoading || isLoading ? (
        <Spinner />
      ) : (
        <>
          <Icon icon={ImageOff} color="textMuted" />
          <AppText variant="small" color="textMuted" align="center">
            Photo unavailable
          </AppText>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    padding: 4,
  },
});
