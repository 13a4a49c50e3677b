import { MAX_PDF_BYTES } from '@carrel/common/api/coach';
import { ApiError } from '@carrel/common/api/endpoint';
import {
  getDocument,
  VerbosityLevel,
  type PDFPageProxy,
  type PDFWorker,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import { logError } from '../utils/logError';
import { restoreArabicLigatures } from './arabicLigatures';
import { buildPageText } from './pageLayout';
import { PDFJS_DIRECTORY, runWithPdfWorker } from './pdfWorker';
import type { TextBox } from './textFragments';

const MAX_PAGE_COUNT = 20;
/** Several times what fits on a printed page. */
const MAX_PAGE_LENGTH = 20_000;
/** Scanner apps add a line of real text to each page. */
const MAX_WATERMARK_LENGTH = 40;

async function readTextBoxes(page: PDFPageProxy): Promise<TextBox[]> {
  const viewport = page.getViewport({ scale: 1 });
  const { items } = await page.getTextContent({ disableNormalization: true });
  return items.flatMap((item) => {
    if (!('str' in item) || item.str.trim() === '') return [];
    const [x = 0, y = 0] = (item.transform as number[]).slice(4);
    const [left = 0, baseline = 0] = viewport.convertToViewportPoint(x, y) as number[];
    return { text: item.str, left, right: left + item.width, baseline, fontSize: item.height };
  });
}

async function readPages(bytes: Buffer, worker: PDFWorker): Promise<string[]> {
  const document = await getDocument({
    data: new Uint8Array(bytes),
    worker,
    // Chinese, Japanese and Korean PDFs often name a predefined CMap instead of embedding one.
    cMapUrl: `${PDFJS_DIRECTORY}/cmaps/`,
    standardFontDataUrl: `${PDFJS_DIRECTORY}/standard_fonts/`,
    isEvalSupported: false,
    // No image is decoded.
    maxImageSize: 0,
    verbosity: VerbosityLevel.ERRORS,
  }).promise;
  if (document.numPages > MAX_PAGE_COUNT) throw new ApiError('pdf_too_long');
  const pageTexts = [];
  for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber++) {
    const page = await document.getPage(pageNumber);
    const boxes = await readTextBoxes(page);
    const pageLength = boxes.reduce((sum, { text }) => sum + text.length, 0);
    if (pageLength > MAX_PAGE_LENGTH) throw new ApiError('pdf_too_long');
    pageTexts.push(buildPageText(await restoreArabicLigatures(page, boxes)));
  }
  return pageTexts;
}

function throwAsApiError(error: unknown): never {
  if (error instanceof ApiError) throw error;
  if (error instanceof Error && error.name === 'PasswordException')
    throw new ApiError('pdf_protected');
  logError('readPdfText', error);
  throw new ApiError('pdf_invalid');
}

/** Returns the text in reading order, or rejects with an ApiError that names the cause. */
export async function readPdfText(bytes: Buffer): Promise<string> {
  if (bytes.length === 0) throw new ApiError('pdf_empty');
  if (bytes.length > MAX_PDF_BYTES) throw new ApiError('pdf_too_large');
  const pageTexts = await runWithPdfWorker((worker) => readPages(bytes, worker)).catch(
    throwAsApiError,
  );
  const text = pageTexts.join('\n\n').trim();
  // The dictionary of an image is never compressed, because an image is a stream object.
  const hasImage = /\/Subtype\s*\/Image\b/.test(bytes.toString('latin1'));
  if (hasImage && pageTexts.every(({ length }) => length <= MAX_WATERMARK_LENGTH))
    throw new ApiError('pdf_scanned');
  if (text === '') throw new ApiError('pdf_empty');
  return text;
}
