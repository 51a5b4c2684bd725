import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { analyzeCheckPhoto } from '../../../domain/checkPhoto/analyzePhoto';
import type { CheckCameraHandle } from '../../services/checkCamera';
import { useServices } from '../../services/ServicesContext';
import { useStoreSelector } from '../../store';
import { selectIsContentVisible } from '../../store/slices/lock';
import { encodeBase64 } from '../../utils/base64';
import { showErrorToast } from '../../utils/toasts';
import { yieldToEventLoop } from '../../utils/yieldToEventLoop';
import type { CheckPhoto } from './useDepositForm';

export function useCheckCapture(onAccepted: (photo: CheckPhoto) => void) {
  const { requestCameraAccess } = useServices();
  const isActive = useStoreSelector(selectIsContentVisible);
  const camera = useRef<CheckCameraHandle>(null);
  const [status, setStatus] = useState<'starting' | 'ready' | 'failed'>(
    'starting',
  );
  const [hasTorch, setHasTorch] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  const { mutate: requestAccess, data: hasAccess } = useMutation({
    mutationFn: () => requestCameraAccess(),
    onMutate: () => setStatus('starting'),
    onError: () => setStatus('failed'),
  });
  useEffect(() => requestAccess(), [requestAccess]);

  const capture = useMutation({
    async mutationFn(handle: CheckCameraHandle) {
      const { jpeg, analysisImage } = await handle.capturePhoto();
      const photo = { jpeg, jpegBase64: encodeBase64(jpeg) };
      await yieldToEventLoop();
      return { photo, retakeReason: analyzeCheckPhoto(analysisImage).reason };
    },
    onError: showErrorToast,
  });

  return {
    hasAccess,
    requestAccess,
    status,
    hasTorch,
    toggleTorch: () => setIsTorchOn(!isTorchOn),
    isAnalyzing: capture.isPending,
    result: capture.data,
    discardResult: capture.reset,
    capturePhoto() {
      if (camera.current) {
        capture.mutate(camera.current, {
          onSuccess: result =>
            result.retakeReason === null && onAccepted(result.photo),
        });
      }
    },
    cameraProps: {
      ref: camera,
      isActive,
      isTorchOn,
      onError: () => setStatus('failed'),
      onReady(capabilities: { hasTorch: boolean }) {
        setHasTorch(capabilities.hasTorch);
        setStatus('ready');
      },
    },
  };
}
