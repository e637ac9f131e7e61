import workerUrl from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs?url';
import { type ReactElement, type UIEvent, useEffect, useEffectEvent, useState } from 'react';
import type { PdfViewProps } from '../../src/device/componentProps';

const PAGE_WIDTH_PIXELS = 900;

/** Returns each page as a data URL. */
async function renderPages(uri: string): Promise<string[]> {
  // Imported on demand, because it is as large as the app.
  const { getDocument, GlobalWorkerOptions } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  GlobalWorkerOptions.workerSrc = workerUrl;
  const pdf = await getDocument({ url: uri }).promise;
  const pageUrls = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const page = await pdf.getPage(pageNumber);
    const scale = PAGE_WIDTH_PIXELS / page.getViewport({ scale: 1 }).width;
    const viewport = page.getViewport({ scale });
    const canvas = document.createElement('canvas');
    canvas.width = viewport.width;
    canvas.height = viewport.height;
    await page.render({ canvas, viewport }).promise;
    pageUrls.push(canvas.toDataURL());
  }
  await pdf.destroy();
  return pageUrls;
}

/** Like the phone's viewer, it fits the pages to its width and scrolls them vertically. */
export function BrowserPdfView({ uri, onPageChange, onError }: PdfViewProps): ReactElement {
  const [pageUrls, setPageUrls] = useState<string[]>([]);
  const showPages = useEffectEvent((urls: string[]) => {
    setPageUrls(urls);
    onPageChange(1, urls.length);
  });
  const reportError = useEffectEvent(onError);
  useEffect(() => {
    renderPages(uri).then(
      urls => showPages(urls),
      () => reportError(),
    );
  }, [uri]);

  function reportPage({ currentTarget }: UIEvent): void {
    const { scrollTop, scrollHeight, clientHeight } = currentTarget;
    const scrolledRatio = scrollTop / Math.max(1, scrollHeight - clientHeight);
    onPageChange(1 + Math.round(scrolledRatio * (pageUrls.length - 1)), pageUrls.length);
  }

  return (
    <div className="pdf-pages" onScroll={reportPage}>
      {pageUrls.map((url, index) => (
        <img key={index} src={url} alt={`Page ${index + 1}`} />
      ))}
    </div>
  );
}
