import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { createPortal, flushSync } from 'react-dom';
import type { PagePrinter } from '../../lib/services/page-printer';

// The app fills the window and scrolls inside it, which would print as one clipped page.
const PRINT_CSS = `
  @media screen { #print-content { display: none } }
  @media print {
    @page { margin: 15mm }
    html, body { height: auto !important; overflow: visible !important; background: white !important }
    body > :not(#print-content) { display: none !important }
    #print-content > * { break-inside: avoid }
  }`;

function PrintContent({ children }: { children: ReactNode }): ReactElement {
  const [isPrinting, setIsPrinting] = useState(false);
  useEffect(() => {
    const controller = new AbortController();
    for (const type of ['beforeprint', 'afterprint'])
      window.addEventListener(type, () => flushSync(() => setIsPrinting(type === 'beforeprint')), controller);
    return () => controller.abort();
  }, []);
  return createPortal(
    <div id="print-content">
      <style>{PRINT_CSS}</style>
      {isPrinting && children}
    </div>,
    document.body,
  );
}

export const pagePrinter: PagePrinter = { PrintContent, printPage: () => window.print() };
