import { useEffect, useEffectEvent, useRef } from 'react';
import type { PdfViewProps } from '../../../src/services/deviceServices';

export function PdfView({ pdf, onError }: PdfViewProps) {
  const scrollerRef = useRef<HTMLElement>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const scroller = scrollerRef.current;
    if (!scroller) {
      return;
    }
    const controller = new AbortController();
    const { signal } = controller;
    // A dynamic import keeps pdf.js out of the app's start.
    import('../pdfPages')
      .then(({ appendPdfPages }) => appendPdfPages(pdf, scroller, signal))
      .catch(() => {
        if (!signal.aborted) {
          reportError();
        }
      });
    return () => {
      controller.abort();
      scroller.replaceChildren();
    };
  }, [pdf]);

  return (
    <section
      ref={scrollerRef}
      className="pdf-view"
      aria-label="PDF document"
      tabIndex={0}
    />
  );
}
