import PDFDocument from 'pdfkit';
import { buffer } from 'node:stream/consumers';

export const SAMPLE_RESUME = [
  'Robin Example',
  'robin@example.com | +1 617 555 0142',
  '',
  'Education',
  'BSc Biology, 2021-2025',
  '',
  'Experience',
  '- Responsible for the seed library',
  '- Cut sample processing time by 30%',
].join('\n');

export function createPdf(
  draw: (document: PDFKit.PDFDocument) => unknown,
  options = {},
): Promise<Buffer> {
  const document = new PDFDocument(options);
  draw(document);
  document.end();
  return buffer(document);
}

export function createResumePdf(options = {}) {
  return createPdf((document) => document.text(SAMPLE_RESUME), options);
}
