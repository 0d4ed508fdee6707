import {safeFileName} from '../core/fileName';
import type {Progress, Table} from '../core/reports/table';
import {STAND_IN} from '../core/reports/typeface';
import {writeCsv} from '../core/reports/writeCsv';
import type {SharedDocument} from '../device/ports/files';
import {exportText} from './export.messages';

export interface MadeDocument {
  document: SharedDocument;
  /** Something that the sender should know about it. */
  warning?: string;
}

export type MakeDocument = (job: {
  now: number;
  progress: Progress;
}) => Promise<MadeDocument>;

const CHARACTERS_NAMED = 8;

export const csvDocument =
  (name: string, rows: () => string[][]): MakeDocument =>
  async ({progress}) => ({
    document: {
      fileName: safeFileName(name, 'csv'),
      mimeType: 'text/csv',
      content: await writeCsv(rows(), progress),
      encoding: 'utf8',
    },
  });

export const pdfDocument =
  (name: string, table: () => Table): MakeDocument =>
  async ({now, progress}) => {
    // Both are large, so they wait for the first export.
    const [{writePdf}, {REPORT_FONT}] = await Promise.all([
      import('../core/reports/writePdf'),
      import('../data/fonts/reportFont'),
    ]);
    const {base64, missing} = await writePdf(table(), {
      fontBase64: REPORT_FONT,
      madeAt: new Date(now),
      folio: (page, pages) => exportText('pdf.folio', {page, pages}),
      missingNote: exportText('pdf.missing', {standIn: STAND_IN}),
      progress,
    });
    const more = missing.length > CHARACTERS_NAMED ? '…' : '';
    return {
      document: {
        fileName: safeFileName(name, 'pdf'),
        mimeType: 'application/pdf',
        content: base64,
        encoding: 'base64',
      },
      warning: missing.length
        ? exportText('status.missing', {
            characters: missing.slice(0, CHARACTERS_NAMED).join(' ') + more,
            standIn: STAND_IN,
          })
        : undefined,
    };
  };
