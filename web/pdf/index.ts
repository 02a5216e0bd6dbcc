// Import this module only on demand: it pulls in pdfkit, fontkit and HarfBuzz.
export { writePdf } from './writePdf';
