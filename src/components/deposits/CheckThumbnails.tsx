import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { CHECK_SIDES, type Deposit } from '../../../domain/deposits';
import { SIDE_TITLES } from '../../utils/depositText';
import { PhotoThumbnail } from '../media/PhotoThumbnail';
import { StoredPhoto } from '../media/StoredPhoto';

interface Props {
  deposit: Deposit;
}

export function CheckThumbnails({ deposit }: Props) {
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      {CHECK_SIDES.map(side => {
        const title = SIDE_TITLES[side];
        const photoId =
          side === 'front' ? deposit.frontPhotoId : deposit.backPhotoId;
        return (
          <PhotoThumbnail
            key={side}
            label={title}
            size={styles.thumbnail}
            onPress={() =>
              navigation.navigate('PhotoViewer', { title, photoId })
            }
          >
            <StoredPhoto photoId={photoId} resizeMode="cover" />
          </PhotoThumbnail>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10 },
  thumbnail: { flex: 1, height: 88 },
});
