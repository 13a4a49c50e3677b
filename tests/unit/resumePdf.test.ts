import { normalizeResumeText } from '@carrel/backend/resume/normalizeResumeText';
import { readPdfText } from '@carrel/backend/resume/readPdfText';
import { MAX_PDF_BYTES } from '@carrel/common/api/coach';
import { chromium, type Browser } from '@playwright/test';
import { deflateSync } from 'node:zlib';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { LAUNCH_OPTIONS } from '../support/chromium';
import { createPdf, createResumePdf, SAMPLE_RESUME } from '../support/pdfs';

const SIDEBAR = ['Skills', 'Python', 'Statistics', 'Microscopy'];
const MAIN_COLUMN = [
  'Experience',
  'Ran the seed library',
  'Trained new volunteers',
  'Wrote the lab manual',
];
const ARABIC_LINES = [
  'الخبرة العملية',
  'مهندسة برمجيات في شركة الاتصالات من 2021 إلى 2024',
  'طورت تطبيقا بلغة Python و React Native لخدمة (العملاء)، في سنة.',
];

let browser: Browser;
beforeAll(async () => {
  browser = await chromium.launch(LAUNCH_OPTIONS);
});
afterAll(() => browser.close());

async function printPdf(html: string) {
  const page = await browser.newPage();
  await page.setContent(html);
  return page.pdf();
}

async function readLines(pdf: Promise<Buffer>) {
  return normalizeResumeText(await readPdfText(await pdf)).split(/\n+/);
}

const toParagraphs = (lines: string[]) => lines.map((line) => `<p>${line}</p>`).join('');

function createTablePdf(rows: string[][]) {
  return createPdf((document) => {
    document.text(
      'A heading that is wide enough to cross the gap between both of the columns',
      50,
      50,
    );
    rows.forEach(([left, right], index) =>
      document.text(left, 50, 100 + index * 16).text(right, 250, 100 + index * 16),
    );
  });
}

function createMultiPagePdf(pageCount: number) {
  return createPdf(
    (document) =>
      Array.from({ length: pageCount }, (_, index) => document.addPage().text(`Page ${index + 1}`)),
    { autoFirstPage: false },
  );
}

async function createScannedPdf(watermark: string) {
  const image = await sharp({
    create: { width: 200, height: 280, channels: 3, background: 'ivory' },
  })
    .jpeg()
    .toBuffer();
  return createPdf((document) => document.image(image).text(watermark));
}

/** The font is not embedded and has no ToUnicode map, as in PDFs from older East Asian software. */
function createPredefinedCMapPdf(encoding: string, ordering: string, textHex: string) {
  return createPdf((document) => {
    const descendantFont = {
      Type: 'Font',
      Subtype: 'CIDFontType0',
      BaseFont: 'Sample',
      // PDFKit writes a String object as a PDF string, and a primitive as a name.
      CIDSystemInfo: {
        Registry: new String('Adobe'),
        Ordering: new String(ordering),
        Supplement: 2,
      },
      FontDescriptor: { Type: 'FontDescriptor', FontName: 'Sample', Flags: 6 },
    };
    document.page.fonts.Sample = {
      Type: 'Font',
      Subtype: 'Type0',
      BaseFont: 'Sample',
      Encoding: encoding,
      DescendantFonts: [descendantFont],
    };
    document.addContent(`BT /Sample 12 Tf 1 0 0 -1 50 50 Tm <${textHex}> Tj ET`);
  });
}

describe('layout', () => {
  test('one column keeps its lines and paragraphs', async () => {
    expect(await readPdfText(await createResumePdf())).toBe(SAMPLE_RESUME);
  });

  test('two columns from a browser are read one after the other', async () => {
    const columns = [SIDEBAR, MAIN_COLUMN].map((lines) => `<div>${toParagraphs(lines)}</div>`);
    const pdf = printPdf(`<body style="display:flex;gap:40px">${columns.join('')}`);
    expect(await readLines(pdf)).toEqual([...SIDEBAR, ...MAIN_COLUMN]);
  });

  test('two columns that are drawn row by row are read one after the other', async () => {
    const pdf = createTablePdf(SIDEBAR.map((line, index) => [line, MAIN_COLUMN[index]]));
    expect((await readLines(pdf)).slice(1)).toEqual([...SIDEBAR, ...MAIN_COLUMN]);
  });

  test('dates stay on the rows that they annotate', async () => {
    const rows = MAIN_COLUMN.map((line, index) => [
      line,
      `May ${2020 + index} - June ${2021 + index}`,
    ]);
    expect((await readLines(createTablePdf(rows))).slice(1)).toEqual(
      rows.map((row) => row.join('\t')),
    );
  });

  test('20 pages are all read', async () => {
    expect(await readLines(createMultiPagePdf(20))).toHaveLength(20);
  });
});

describe('scripts', () => {
  test.each([
    [
      'Chinese',
      'Noto Sans CJK SC',
      'ltr',
      ['工作经历：西安长风科技部门', '负责大数据平台的人工智能方向，使用 Python 开发'],
    ],
    [
      'Japanese',
      'Noto Serif CJK JP',
      'ltr',
      ['長崎大学で日本語の自然言語処理を研究しました。', 'データベース設計'],
    ],
    ['Arabic', 'Noto Naskh Arabic', 'rtl', ARABIC_LINES],
    ['Arabic', 'Noto Sans Arabic', 'rtl', ARABIC_LINES],
    ['Hebrew', 'Noto Sans Hebrew', 'rtl', ['מהנדסת תוכנה בחברת Example Labs מאז 2021']],
  ])('%s in the font %s is read exactly', async (_language, font, direction, lines) => {
    const pdf = printPdf(
      `<body dir="${direction}" style="font-family:'${font}'">${toParagraphs(lines)}`,
    );
    expect(await readLines(pdf)).toEqual(lines);
  });

  test.each([
    ['GBK-EUC-H', 'GB1', 'B9A4D7F7BEADC0FA', '工作经历'],
    ['90ms-RKSJ-H', 'Japan1', '93FA967B8CEA', '日本語'],
  ])(
    'text in the predefined CMap %s is decoded',
    async (encoding, ordering, textHex, expectedText) => {
      expect(await readLines(createPredefinedCMapPdf(encoding, ordering, textHex))).toEqual([
        expectedText,
      ]);
    },
  );
});

describe('refusals', () => {
  test.each<[string, string, () => Buffer | Promise<Buffer>]>([
    ['a scan', 'pdf_scanned', () => createScannedPdf('')],
    ['a scan with a watermark', 'pdf_scanned', () => createScannedPdf('Scanned with PocketScan')],
    [
      'a password-protected PDF',
      'pdf_protected',
      () => createResumePdf({ userPassword: 'secret' }),
    ],
    ['a blank PDF', 'pdf_empty', () => createPdf(() => undefined)],
    ['a file of zero bytes', 'pdf_empty', () => Buffer.alloc(0)],
    ['a text file', 'pdf_invalid', () => Buffer.from(SAMPLE_RESUME)],
    ['a truncated PDF', 'pdf_invalid', async () => (await createResumePdf()).subarray(0, 200)],
    ['a file over 5 MB', 'pdf_too_large', () => Buffer.alloc(MAX_PDF_BYTES + 1)],
    ['a PDF of 21 pages', 'pdf_too_long', () => createMultiPagePdf(21)],
  ])('%s is refused with %s', async (_name, code, createFile) => {
    await expect(readPdfText(await createFile())).rejects.toMatchObject({ code });
  });

  test('a PDF that restricts only editing is read', async () => {
    expect(await readPdfText(await createResumePdf({ ownerPassword: 'secret' }))).toBe(
      SAMPLE_RESUME,
    );
  });

  test('a PDF that expands to 1 GB is refused, and the next one is still read', async () => {
    const expandingPdf = await createPdf((document) => {
      const stream = document.ref({ Filter: 'FlateDecode' });
      stream.end(deflateSync(Buffer.alloc(64 * 1024 * 1024, ' ')));
      document.page.dictionary.data.Contents = Array(16).fill(stream);
    });
    await expect(readPdfText(expandingPdf)).rejects.toMatchObject({ code: 'pdf_invalid' });
    expect(await readPdfText(await createResumePdf())).toBe(SAMPLE_RESUME);
  });
});
