import { StyleSheet, View } from 'react-native';
import { useStoreSelector } from '../../store';
import { selectIsForeground } from '../../store/slices/lock';
import { BrandMark } from '../common/BrandMark';
import { HeaderBackdrop } from '../common/HeaderBackdrop';

export function BrandCover() {
  return (
    <View testID="brand-cover" style={[StyleSheet.absoluteFill, styles.cover]}>
      <HeaderBackdrop />
      <View>
        <BrandMark size={96} />
      </View>
    </View>
  );
}

/** Keeps balances out of the app switcher's snapshot. */
export function PrivacyCover() {
  return useStoreSelector(selectIsForeground) ? null : <BrandCover />;
}

const styles = StyleSheet.create({
  cover: { alignItems: 'center', justifyContent: 'center' },
});
