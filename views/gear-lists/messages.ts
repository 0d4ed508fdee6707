import {defineTexts} from '../../helpers/texts';

export const text = defineTexts('gearLists', {
  'bar.title': 'Gear Lists',
  'bar.add': 'New gear list',
  'bar.edit': 'Edit gear list',
  'field.name': 'List name',
  'field.item': 'Item {number}',
  'field.qty': 'Qty',
  'label.qty': 'Quantity of item {number}',
  'action.addItem': 'Add item',
  'action.removeItem': 'Remove item {number}',
  'action.pdf': 'Export {name} as PDF',
  'count.items':
    '{count, plural, one {# item} other {# items}}, {pieces, plural, one {# piece} other {# pieces}}',
  'list.deleted': '“{name}” deleted',
  'empty.title': 'No gear lists yet',
  'empty.detail':
    'List what a job needs, to check it out or send to a rental house.',
  'report.subtitle': 'Gear list · {count}',
  'report.item': 'Item',
});
