import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { ConfirmSheet } from '../../components/common/ConfirmSheet';
import { IconButton } from '../../components/common/IconButton';
import { OfflineNotice } from '../../components/common/OfflineNotice';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { StoredPhoto } from '../../components/media/StoredPhoto';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useDeleteReceiptMutation } from '../../store/queries/photos';
import type { RouteProps } from '../../types/routes';

export function PhotoViewerScreen({
  navigation,
  route,
}: RouteProps<'PhotoViewer'>) {
  const { title, photoId, attachedTo } = route.params;
  const deletion = useDeleteReceiptMutation(photoId);
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <ScreenLayout>
      <ScreenHeader
        title={title}
        onBack={navigation.goBack}
        actions={
          attachedTo && (
            <IconButton
              icon={Trash}
              label="Delete photo"
              isDisabled={!isOnline}
              onPress={() => setIsConfirming(true)}
            />
          )
        }
      />
      <OfflineNotice />
      <ScrollView maximumZoomScale={4} contentContainerStyle={styles.photo}>
        <StoredPhoto photoId={photoId} resizeMode="contain" />
      </ScrollView>
      {attachedTo && isConfirming && (
        <ConfirmSheet
          icon={Trash}
          isDestructive
          title="Delete this photo?"
          message="This can’t be undone."
          error={deletion.error}
          confirm={{
            label: 'Delete',
            isBusy: deletion.isPending,
            onPress: () =>
              deletion.mutate(attachedTo, { onSuccess: navigation.goBack }),
          }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1 },
});
