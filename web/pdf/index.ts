// Import this module only on demand: it pulls in pdfkit and fontkit.
export { shapeAhead } from './shapeAhead';
export { writePdf } from './writePdf';
