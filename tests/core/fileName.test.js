import fc from 'fast-check';
import {safeFileName} from '../../core/fileName';

test.each([
  ['Day 3 camera report', 'Day 3 camera report.csv'],
  ['ALEXA 35 3.3K 6:5', 'ALEXA 35 3.3K 6-5.csv'],
  ['../../notes/Łódź', 'notes-Łódź.csv'],
  ['  "Night"\n\tEXT? #2 100%. ', 'Night EXT 2 100.csv'],
  ['東京 🎬', '東京 🎬.csv'],
  ['take\u202Efdp.exe', 'takefdp.exe.csv'],
  ['CON', '_CON.csv'],
  ['', 'Untitled.csv'],
  ['...', 'Untitled.csv'],
])('%j is saved as %j', (text, expected) => {
  expect(safeFileName(text, 'csv')).toBe(expected);
});

test('any text gives one visible name within 255 bytes that a URL can carry', () => {
  const text = fc.oneof(
    fc.string({unit: 'binary', maxLength: 400, size: 'max'}),
    fc.string16bits(),
    fc.string(),
  );
  fc.assert(
    fc.property(text, typed => {
      const name = safeFileName(typed, 'pdf');
      expect(name).toMatch(/^[^./\\:*?"<>|][^/\\:*?"<>|]*\.pdf$/u);
      expect(Buffer.byteLength(name)).toBeLessThan(255);
      expect(decodeURIComponent(encodeURIComponent(name))).toBe(name);
    }),
  );
});
