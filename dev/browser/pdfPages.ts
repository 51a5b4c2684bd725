import {
  getDocument,
  GlobalWorkerOptions,
  type PDFPageProxy,
} from 'pdfjs-dist';
import workerUrl from 'pdfjs-dist/build/pdf.worker.min.mjs?url';

GlobalWorkerOptions.workerSrc = workerUrl;

// Twice a phone's width keeps small print sharp, at about 3 MB a page.
const CANVAS_WIDTH_PX = 780;

async function renderPage(page: PDFPageProxy): Promise<HTMLCanvasElement> {
  const scale = CANVAS_WIDTH_PX / page.getViewport({ scale: 1 }).width;
  const viewport = page.getViewport({ scale });
  const canvas = document.createElement('canvas');
  canvas.width = viewport.width;
  canvas.height = viewport.height;
  await page.render({ canvas, viewport }).promise;
  canvas.role = 'img';
  canvas.ariaLabel = `Page ${page.pageNumber}`;
  return canvas;
}

/** Appends each page to `container` once it is drawn, until `signal` aborts. */
export async function appendPdfPages(
  pdf: Uint8Array,
  container: HTMLElement,
  signal: AbortSignal,
): Promise<void> {
  // pdf.js detaches the buffer of `data`, so it gets a copy.
  const loadingTask = getDocument({ data: new Uint8Array(pdf) });
  try {
    const pdfDocument = await loadingTask.promise;
    for (let pageNumber = 1; pageNumber <= pdfDocument.numPages; pageNumber++) {
      const canvas = await renderPage(await pdfDocument.getPage(pageNumber));
      if (signal.aborted) {
        return;
      }
      container.append(canvas);
    }
  } finally {
    await loadingTask.destroy();
  }
}
