import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { StyleSheet, View } from 'react-native';
import {
  MAX_PHOTO_COUNT,
  type TransactionReference,
} from '../../../domain/history/annotations';
import type { ReceiptAttachment } from '../../hooks/history/useReceiptAttachment';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useOpenSettingsAction } from '../../hooks/useOpenSettingsAction';
import { getErrorMessage } from '../../utils/errors';
import { ActionButton } from '../common/ActionButton';
import { Banner } from '../common/Banner';
import { SectionCaption } from '../common/SectionCaption';
import { PhotoThumbnail } from '../media/PhotoThumbnail';
import { StoredPhoto } from '../media/StoredPhoto';

interface Props {
  reference: TransactionReference;
  photoIds: string[];
  receiptAttachment: ReceiptAttachment;
}

const SOURCES = [
  { source: 'camera', label: 'Take photo', icon: Camera },
  { source: 'library', label: 'Choose photo', icon: Images },
] as const;

export function ReceiptPhotos({
  reference,
  photoIds,
  receiptAttachment,
}: Props) {
  const navigation = useNavigation();
  const { photoSelection, attachment } = receiptAttachment;
  const openSettingsAction = useOpenSettingsAction();
  const isOnline = useIsOnline();
  const isBusy = photoSelection.isPending || attachment.isPending;

  return (
    <View style={styles.section}>
      <SectionCaption
        title="Photos"
        trailingText={`${photoIds.length} of ${MAX_PHOTO_COUNT}`}
      />
      {photoIds.length > 0 && (
        <View style={styles.row}>
          {photoIds.map((photoId, index) => {
            const title = `Photo ${index + 1}`;
            return (
              <PhotoThumbnail
                key={photoId}
                label={title}
                size={styles.thumbnail}
                onPress={() =>
                  navigation.navigate('PhotoViewer', {
                    title,
                    photoId,
                    attachedTo: reference,
                  })
                }
              >
                <StoredPhoto photoId={photoId} resizeMode="cover" />
              </PhotoThumbnail>
            );
          })}
        </View>
      )}
      {photoSelection.data?.status === 'cameraDenied' && (
        <Banner
          tone="warning"
          message="Tributary needs camera access to photograph a receipt."
          action={openSettingsAction}
        />
      )}
      {photoSelection.data?.status === 'cameraUnavailable' && (
        <Banner
          tone="warning"
          message="No camera is available. Choose a photo instead."
        />
      )}
      {attachment.isError && (
        <Banner
          tone="error"
          message={getErrorMessage(attachment.error)}
          action={{
            label: 'Try again',
            onPress: () => attachment.mutate(attachment.variables),
          }}
        />
      )}
      {!isOnline && (
        <Banner
          tone="neutral"
          message="Photos can be added when you’re back online."
        />
      )}
      {photoIds.length < MAX_PHOTO_COUNT && (
        <View style={styles.row}>
          {SOURCES.map(({ source, label, icon }) => (
            <View key={source} style={styles.button}>
              <ActionButton
                variant="secondary"
                icon={icon}
                label={label}
                isBusy={isBusy && photoSelection.variables === source}
                isDisabled={isBusy || !isOnline}
                onPress={() => photoSelection.mutate(source)}
              />
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 10 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  thumbnail: { width: 88, height: 88 },
  button: { flexGrow: 1 },
});
