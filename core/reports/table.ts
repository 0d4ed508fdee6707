export interface TableColumn {
  heading: string;
  /** Its share of the page's width, relative to the other columns. */
  share: number;
  align?: 'centre' | 'right';
}

export interface TableRow {
  cells: string[];
  /** The column whose text gets a ring around it. The row is tinted too. */
  ringed?: number;
}

/** A printed report. The title, subtitle and headings repeat on every page. */
export interface Table {
  title: string;
  subtitle: string;
  orientation: 'portrait' | 'landscape';
  columns: TableColumn[];
  rows: TableRow[];
}

/** Hears the share of the work that is done. The writer waits for it, which lets the screen redraw. */
export type Progress = (done: number) => Promise<void>;
