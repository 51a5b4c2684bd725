import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Spinner } from './Spinner';

interface Props {
  message?: string;
}

export function LoadingState({ message }: Props) {
  return (
    <View style={styles.container}>
      <Spinner size="large" />
      {message !== undefined && (
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 14,
    padding: 32,
  },
});
