import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/common/EmptyState';
import { LoadingState } from '../../components/common/LoadingState';
import { OfflineNotice } from '../../components/common/OfflineNotice';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { useProviderSignIn } from '../../hooks/linking/useProviderSignIn';
import { createStylesHook } from '../../hooks/useTheme';
import { useServices } from '../../services/ServicesContext';
import type { RouteProps } from '../../types/routes';
import { showSuccessToast } from '../../utils/toasts';

export function ProviderSignInScreen({
  navigation,
  route,
}: RouteProps<'ProviderSignIn'>) {
  const { institutionName, target } = route.params;
  const styles = useStyles();
  const { ProviderWebView } = useServices();
  const { webViewProps, errorMessage, isLoadingPage, isCompleting, retryLink } =
    useProviderSignIn({
      target,
      onCancelled: navigation.goBack,
      onLinked({ institutionId, needsAccountSelection }) {
        if (needsAccountSelection) {
          navigation.replace('AccountSelection', {
            institutionId,
            institutionName,
          });
        } else {
          showSuccessToast(`${institutionName} reconnected`);
          navigation.popTo('Tabs');
        }
      },
    });

  return (
    <ScreenLayout>
      <ScreenHeader title={institutionName} onBack={navigation.goBack} />
      <OfflineNotice />
      {errorMessage ? (
        <EmptyState
          icon={CircleAlert}
          tone="error"
          title="We couldn’t finish linking"
          message={errorMessage}
          action={{ label: 'Try again', onPress: retryLink }}
        />
      ) : (
        <View style={styles.page}>
          {webViewProps && <ProviderWebView {...webViewProps} />}
          {(isLoadingPage || isCompleting) && (
            <View style={[StyleSheet.absoluteFill, styles.page]}>
              <LoadingState
                message={
                  isCompleting
                    ? 'Finding your accounts…'
                    : 'Opening a secure page…'
                }
              />
            </View>
          )}
        </View>
      )}
    </ScreenLayout>
  );
}

const useStyles = createStylesHook(palette => ({
  page: { flex: 1, backgroundColor: palette.page },
}));
