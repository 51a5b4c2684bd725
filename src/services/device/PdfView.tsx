import { mkdir } from '@dr.pogodin/react-native-fs';
import noop from 'lodash/noop';
import uniqueId from 'lodash/uniqueId';
import { useEffect, useEffectEvent, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import type { PdfViewProps } from '../deviceServices';
import { deleteIfExists, TEMPORARY_DIRECTORY, writeBytes } from './files';

function renderSpinner() {
  return <ActivityIndicator accessibilityLabel="Loading" style={styles.fill} />;
}

/** Writes its own file: react-native-pdf never deletes its copy of a data URI. */
export function PdfView({ pdf, onError }: PdfViewProps) {
  const [filePath, setFilePath] = useState<string | null>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    let isCurrent = true;
    const path = `${TEMPORARY_DIRECTORY}/${uniqueId('view-')}.pdf`;

    async function writePdf() {
      try {
        await mkdir(TEMPORARY_DIRECTORY);
        await writeBytes(path, pdf);
        if (isCurrent) {
          setFilePath(path);
        }
      } catch {
        if (isCurrent) {
          reportError();
        }
      }
    }

    const pendingWrite = writePdf();
    return () => {
      isCurrent = false;
      setFilePath(null);
      // If this fails, `deleteTemporaryFiles` deletes the file later.
      pendingWrite.then(() => deleteIfExists(path)).catch(noop);
    };
  }, [pdf]);

  if (filePath === null) {
    return renderSpinner();
  }
  return (
    <Pdf
      source={{ uri: `file://${filePath}` }}
      trustAllCerts={false}
      renderActivityIndicator={renderSpinner}
      onError={onError}
      style={styles.fill}
    />
  );
}

const styles = StyleSheet.create({
  // The library's own background is light gray in both color schemes.
  fill: { flex: 1, backgroundColor: 'transparent' },
});
