// Import this module only on demand: it pulls in pdfkit, fontkit and HarfBuzz.
export { parseFaces } from './loadPdfFont';
export { writePdf } from './writePdf';
