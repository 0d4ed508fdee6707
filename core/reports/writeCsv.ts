import Papa from 'papaparse';
import type {Progress} from './table';

const NEWLINE = '\r\n';
const ROWS_PER_STEP = 250;
// Papa's own pattern misses a formula that holds a line break.
const FORMULA = /^(\s*[=+\-@＝＋－＠]|[\t\r])/;

/** RFC 4180, after a byte order mark. Text that a spreadsheet would run gains a leading apostrophe. */
export const writeCsv = async (
  rows: string[][],
  progress: Progress,
): Promise<string> => {
  const parts: string[] = [];
  for (let start = 0; start < rows.length; start += ROWS_PER_STEP) {
    await progress(start / rows.length);
    parts.push(
      Papa.unparse(rows.slice(start, start + ROWS_PER_STEP), {
        newline: NEWLINE,
        escapeFormulae: FORMULA,
      }),
    );
  }
  return Papa.BYTE_ORDER_MARK + parts.join(NEWLINE) + NEWLINE;
};
