import {pdfDocument, type MakeDocument} from '../../helpers/documents';
import type {GearList} from '../../typings/gearList';
import {text} from './messages';

export const itemCount = ({items}: GearList): string =>
  text('count.items', {
    count: items.length,
    pieces: items.reduce((sum, {qty}) => sum + qty, 0),
  });

export const gearReport = (list: GearList): MakeDocument =>
  pdfDocument(list.name, () => ({
    title: list.name,
    subtitle: text('report.subtitle', {count: itemCount(list)}),
    orientation: 'portrait',
    columns: [
      {heading: text('field.qty'), share: 1, align: 'centre'},
      {heading: text('report.item'), share: 11},
    ],
    rows: list.items.map(({name, qty}) => ({cells: [String(qty), name]})),
  }));
