import type {CalculatorId} from './calculator';

export interface Article {
  id: string;
  title: string;
  summary: string;
  paragraphs: string[];
  table?: {title: string; rows: [label: string, value: string][]};
  /** The calculator that works this out. */
  calculator?: CalculatorId;
}
