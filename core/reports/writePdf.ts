import fontkit from '@pdf-lib/fontkit';
import {PDFDocument, PDFName, type PDFPage} from 'pdf-lib';
import {layOutTable} from './layOutTable';
import {paginate} from './paginate';
import {FONT_NAME} from './pen';
import type {Progress, Table} from './table';
import {typefaceOf} from './typeface';

interface PdfOptions {
  fontBase64: string;
  madeAt: Date;
  folio: (page: number, pages: number) => string;
  /** Printed in the footer when the font lacks a character. */
  missingNote: string;
  progress: Progress;
}

// Saving takes the rest.
const DRAWING_SHARE = 0.85;

/** `missing` lists the characters that were printed as a stand-in. */
export const writePdf = async (
  table: Table,
  {fontBase64, madeAt, folio, missingNote, progress}: PdfOptions,
): Promise<{base64: string; missing: string[]}> => {
  const pdf = await PDFDocument.create({updateMetadata: false});
  pdf.setTitle(table.title);
  pdf.setCreationDate(madeAt);
  pdf.registerFontkit(fontkit);
  const font = await pdf.embedFont(fontBase64, {subset: true});
  const typeface = typefaceOf(font);
  const layout = layOutTable(table, typeface);
  const {context} = pdf;

  const pages: PDFPage[] = [];
  for (const {bands, rowsDone} of paginate(
    table.rows,
    layout.wrap,
    layout.bodyHeight,
  )) {
    const page = pdf.addPage(layout.pageSize);
    page.node.setFontDictionary(PDFName.of(FONT_NAME), font.ref);
    page.node.addContentStream(
      context.register(context.flateStream(`${layout.drawPage(bands)}\n`)),
    );
    pages.push(page);
    await progress((DRAWING_SHARE * rowsDone) / (table.rows.length || 1));
  }

  const missing = Array.from(typeface.missing);
  pages.forEach((page, index) => {
    const footer = layout.drawFooter(
      missing.length ? missingNote : '',
      folio(index + 1, pages.length),
    );
    page.node.addContentStream(context.register(context.stream(footer)));
  });
  return {base64: await pdf.saveAsBase64(), missing};
};
