import { GlobalStyles } from '@mui/material';

/** On paper the page keeps its title and the order, black on white, with no door split between two sheets. */
export const PrintStyles = ({ title }: { title: string }) => (
  <GlobalStyles
    styles={`
      @page {
        size: A4;
        margin: 12mm 12mm 16mm;
        @bottom-right { content: "${title} · " counter(page) " / " counter(pages); font: 9pt sans-serif; }
      }
      @media print {
        html { color-scheme: light !important; }
        body, .MuiPaper-root { background: none !important; }
        body * { color: black !important; border-color: #bbb !important; }
        :has(> main) > :not(main), .MuiButtonBase-root, .MuiSnackbar-root { display: none !important; }
        :has(> main), main .MuiStack-root:has(article) { display: block !important; }
        main { padding: 0 !important; zoom: 0.8; }
        section { overflow: visible !important; }
        section > .MuiStack-root { padding: 12px 0 0 !important; gap: 4px !important; }
        h2 { break-after: avoid; }
        dl > .MuiStack-root { padding: 1px 0 !important; justify-content: flex-start !important; }
        dt { width: 160px; }
        dd { text-align: left !important; }
        article { break-inside: avoid; padding: 10px 0; print-color-adjust: exact; }
        hr + div { padding-top: 10px; }
        [role='note'] { border: 1px dashed; font-weight: 600 !important; }
      }
    `}
  />
);
