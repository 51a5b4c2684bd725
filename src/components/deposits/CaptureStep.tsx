import { useNavigation, usePreventRemove } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import { Image, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { CheckSide } from '../../../domain/deposits';
import { useCheckCapture } from '../../hooks/deposits/useCheckCapture';
import type { CheckPhoto } from '../../hooks/deposits/useDepositForm';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createStylesHook } from '../../hooks/useTheme';
import { PHOTO_ASPECT_RATIO } from '../../services/checkCamera';
import { useServices } from '../../services/ServicesContext';
import { toJpegDataUri } from '../../utils/base64';
import { SIDE_TITLES } from '../../utils/depositText';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { Spinner } from '../common/Spinner';
import { Touchable } from '../common/Touchable';
import { CameraUnavailable } from './CameraUnavailable';
import { GuideFrame } from './GuideFrame';
import { RetakeSheet } from './RetakeSheet';

interface Props {
  side: CheckSide;
  onCaptured(photo: CheckPhoto): void;
  onCancel(): void;
}

export function CaptureStep({ side, onCaptured, onCancel }: Props) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { top, bottom } = useSafeAreaInsets();
  const { CheckCamera } = useServices();
  const capture = useCheckCapture(onCaptured);
  const { result, isAnalyzing, cameraProps } = capture;
  usePreventRemove(true, onCancel);
  useAnnouncement(SIDE_TITLES[side]);

  if (capture.hasAccess === false || capture.status === 'failed') {
    return (
      <CameraUnavailable
        isDenied={capture.hasAccess === false}
        onRetry={capture.requestAccess}
        onBack={navigation.goBack}
      />
    );
  }
  // The negative margin extends the black background under the home bar.
  return (
    <View
      style={[
        styles.screen,
        { paddingTop: top, paddingBottom: bottom, marginBottom: -bottom },
      ]}
    >
      <View style={styles.toolbar}>
        <IconButton
          icon={X}
          color="headerText"
          label="Close camera"
          onPress={navigation.goBack}
        />
        <AppText
          role="heading"
          variant="heading"
          color="headerText"
          style={styles.title}
        >
          {SIDE_TITLES[side]}
        </AppText>
        {capture.hasTorch && (
          <IconButton
            icon={cameraProps.isTorchOn ? ZapOff : Zap}
            label={cameraProps.isTorchOn ? 'Turn light off' : 'Turn light on'}
            onPress={capture.toggleTorch}
          />
        )}
      </View>
      <View style={styles.viewfinder}>
        <View style={styles.photo}>
          {capture.hasAccess && <CheckCamera {...cameraProps} />}
          {result && (
            <Image
              source={{ uri: toJpegDataUri(result.photo.jpegBase64) }}
              resizeMode="contain"
              style={[StyleSheet.absoluteFill, styles.screen]}
            />
          )}
          <GuideFrame />
        </View>
      </View>
      <View style={styles.controls}>
        <AppText
          aria-live="polite"
          color="headerText"
          align="center"
          maxFontSizeMultiplier={1.4}
        >
          {isAnalyzing
            ? 'Checking the photo…'
            : 'Fit the check inside the frame.'}
        </AppText>
        <Touchable
          aria-label="Take photo"
          disabled={capture.status !== 'ready' || isAnalyzing}
          onPress={capture.capturePhoto}
          style={styles.shutter}
        >
          {isAnalyzing && <Spinner color="header" />}
        </Touchable>
      </View>
      {result?.retakeReason && (
        <RetakeSheet
          reason={result.retakeReason}
          onClose={capture.discardResult}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  screen: { flex: 1, backgroundColor: palette.camera },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 10,
    paddingLeft: 6,
    paddingRight: 16,
  },
  title: { flex: 1 },
  viewfinder: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
  photo: { width: '100%', aspectRatio: PHOTO_ASPECT_RATIO },
  controls: { alignItems: 'center', gap: 14, padding: 16 },
  shutter: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 5,
    borderRadius: 36,
    borderColor: palette.headerAccent,
    backgroundColor: palette.headerText,
  },
}));
