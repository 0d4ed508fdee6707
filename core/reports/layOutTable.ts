import {heightOf, LINE_HEIGHT, ROW_PADDING, type Band} from './paginate';
import {INKS, penFor} from './pen';
import type {Table, TableRow} from './table';
import type {Typeface} from './typeface';
import {wrapText} from './wrapText';

// A4, in points.
const PAPER = {portrait: [595.28, 841.89], landscape: [841.89, 595.28]};
const MARGIN = 36;
const CELL_PADDING = 4;
const TITLE_SIZE = 16;
const TITLE_LINE = 20;
const TEXT_SIZE = 9;
const BASELINE = 9;
const RING_RADIUS = 7.5;
const SLACK_BEFORE = {left: 0, centre: 0.5, right: 1};

/** Where everything on a table's pages goes, and the operators that draw it. */
export const layOutTable = (table: Table, typeface: Typeface) => {
  const [pageWidth, pageHeight] = PAPER[table.orientation];
  const pen = penFor(typeface, pageHeight);
  const width = pageWidth - 2 * MARGIN;
  const widthOf = (text: string, size = TEXT_SIZE) =>
    typeface.widthOf(text) * size;
  const linesOf = (text: string, room: number, size = TEXT_SIZE) =>
    wrapText(typeface.printable(text), room, part => widthOf(part, size));

  const shares = table.columns.reduce((sum, {share}) => sum + share, 0);
  let edge = MARGIN;
  const columns = table.columns.map(({share, align}) => {
    const x = edge + CELL_PADDING;
    edge += (width * share) / shares;
    return {x, room: edge - CELL_PADDING - x, align: align ?? 'left'} as const;
  });

  const wrap = ({cells, ringed}: TableRow): Band => ({
    ringed,
    cells: cells.map((text, column) => linesOf(text, columns[column].room)),
  });

  const drawBand = (band: Band, top: number): string[] => {
    const height = heightOf(band);
    const drawn =
      band.ringed === undefined
        ? []
        : [pen.box(MARGIN, top, width, height, INKS.tint)];
    band.cells.forEach((lines, column) =>
      lines.forEach((line, index) => {
        const {x, room, align} = columns[column];
        const used = widthOf(line);
        const left = x + (room - used) * SLACK_BEFORE[align];
        const lineTop = top + ROW_PADDING + index * LINE_HEIGHT;
        drawn.push(pen.text(line, left, lineTop + BASELINE, TEXT_SIZE));
        if (column === band.ringed) {
          const across = Math.max(RING_RADIUS, used / 2 + CELL_PADDING);
          const middle = lineTop + LINE_HEIGHT / 2;
          drawn.push(pen.ring(left + used / 2, middle, across, RING_RADIUS));
        }
      }),
    );
    return [
      ...drawn,
      pen.box(MARGIN, top + height - 0.5, width, 0.5, INKS.rule),
    ];
  };

  const title = linesOf(table.title.replace(/\s/g, ' '), width, TITLE_SIZE);
  const titleEnd = MARGIN + title.length * TITLE_LINE;
  const headings = wrap({cells: table.columns.map(({heading}) => heading)});
  const headingsTop = titleEnd + 2 * LINE_HEIGHT - ROW_PADDING;
  const bodyTop = headingsTop + heightOf(headings);
  const header = [
    ...title.map((line, index) =>
      pen.text(
        line,
        MARGIN,
        MARGIN + index * TITLE_LINE + TITLE_SIZE,
        TITLE_SIZE,
      ),
    ),
    pen.text(
      typeface.printable(table.subtitle),
      MARGIN,
      titleEnd + LINE_HEIGHT,
      TEXT_SIZE,
      INKS.muted,
    ),
    pen.box(MARGIN, headingsTop, width, heightOf(headings), INKS.head),
    ...drawBand(headings, headingsTop),
  ];

  return {
    pageSize: [pageWidth, pageHeight] as [number, number],
    bodyHeight: pageHeight - MARGIN - LINE_HEIGHT - bodyTop,
    wrap,
    drawPage: (bands: Band[]): string => {
      let top = bodyTop;
      const body = bands.flatMap(band => {
        const drawn = drawBand(band, top);
        top += heightOf(band);
        return drawn;
      });
      return [...header, ...body].join('\n');
    },
    drawFooter: (note: string, folio: string): string => {
      const [left, right] = [note, folio].map(typeface.printable);
      const baseline = pageHeight - MARGIN + ROW_PADDING;
      const rightStart = MARGIN + width - widthOf(right);
      return [
        pen.text(left, MARGIN, baseline, TEXT_SIZE, INKS.muted),
        pen.text(right, rightStart, baseline, TEXT_SIZE, INKS.muted),
      ].join('\n');
    },
  };
};
