import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { formatMonth } from '../../../domain/calendarText';
import { ActionButton } from '../../components/common/ActionButton';
import { EmptyState } from '../../components/common/EmptyState';
import { LoadableContent } from '../../components/common/LoadableContent';
import { OfflineNotice } from '../../components/common/OfflineNotice';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import {
  ScreenFooter,
  ScreenLayout,
} from '../../components/common/ScreenLayout';
import { usePortfolio } from '../../hooks/accounts/usePortfolio';
import { useServices } from '../../services/ServicesContext';
import { useStatementPdfQuery } from '../../store/queries/statements';
import type { RouteProps } from '../../types/routes';
import { showErrorToast } from '../../utils/toasts';

export function StatementViewerScreen({
  navigation,
  route,
}: RouteProps<'StatementViewer'>) {
  const { id, accountId, month } = route.params.statement;
  const { fileSharer, PdfView } = useServices();
  const mask = usePortfolio().data?.accountsById.get(accountId)?.mask;
  const pdfQuery = useStatementPdfQuery(id);
  const [hasViewFailed, setHasViewFailed] = useState(false);

  function handleShare(bytes: Uint8Array) {
    const name = `${['statement', mask, month].filter(Boolean).join('-')}.pdf`;
    fileSharer
      .shareFile({ name, mimeType: 'application/pdf', bytes })
      .catch(showErrorToast);
  }

  return (
    <ScreenLayout>
      <ScreenHeader title={formatMonth(month)} onBack={navigation.goBack} />
      <OfflineNotice />
      <LoadableContent source={pdfQuery} subject="this statement">
        {pdf => (
          <>
            {hasViewFailed ? (
              <EmptyState
                icon={CircleAlert}
                tone="error"
                title="We couldn’t show this statement"
                message="You can still save it, or open it in another app."
              />
            ) : (
              <PdfView pdf={pdf} onError={() => setHasViewFailed(true)} />
            )}
            <ScreenFooter>
              <ActionButton
                icon={Share}
                label="Save or share"
                onPress={() => handleShare(pdf)}
              />
            </ScreenFooter>
          </>
        )}
      </LoadableContent>
    </ScreenLayout>
  );
}
