import type { Firestore } from 'firebase-admin/firestore';
import times from 'lodash/times';
import { Refusal } from '../../../domain/refusals';
import { getCollections } from '../collections';
import type { CallableHandler } from '../context';
import { getPartId, type StatementRow } from './records';

async function readPartRows(
  firestore: Firestore,
  partId: string,
): Promise<StatementRow[]> {
  const { statementParts } = getCollections(firestore);
  const part = (await statementParts.doc(partId).get()).data();
  if (!part) {
    throw new Error(`No statement part has id "${partId}"`);
  }
  return part.rows;
}

export const getStatementPdf: CallableHandler<'getStatementPdf'> = async (
  { firestore },
  { statementId },
  { userId },
) => {
  const { statements } = getCollections(firestore);
  const statement = (await statements.doc(statementId).get()).data();
  if (statement?.userId !== userId) {
    throw new Refusal('notFound', 'We couldn’t find this statement.');
  }
  const parts = await Promise.all(
    times(statement.partCount, partIndex =>
      readPartRows(firestore, getPartId(statementId, partIndex)),
    ),
  );
  // Imported on first use, to keep PDFKit out of other functions' cold start.
  const { renderStatement } = await import('./pdf/renderStatement');
  const pdf = await renderStatement(statement, parts.flat());
  return { pdfBase64: pdf.toString('base64') };
};
