import {array, number, record, string, type} from 'superstruct';
import {observable} from '../../core/observable';
import {memoryStorage} from '../../device/browser/memoryStorage';
import {guardStorage} from '../../store/guardedStorage';

const KEY = 'toolkit.things';
const shape = type({
  items: array(type({name: string(), sizes: array(number())})),
  byName: record(string(), number()),
  count: number(),
});
const A = {name: 'a', sizes: [1, 2]};
const B = {name: 'b', sizes: []};
const textOf = (fields, version = 1) => JSON.stringify({version, fields});
const refuse = () => Promise.reject(new Error('Refused'));
const tick = () => new Promise(resolve => setTimeout(resolve, 0));

/** A launch on `disk`. `storage` can be made to fail at any point. */
const launchOn = (disk, migrations = []) => {
  const storage = memoryStorage(disk);
  const inFront = observable(true);
  const reports = [];
  const guard = guardStorage({
    storage,
    system: {watchForeground: inFront.subscribe},
    shape,
    migrations,
    report: trouble => reports.push(trouble),
  });
  return {
    storage,
    inFront,
    reports,
    read: () => guard.getItem(KEY),
    write: fields => guard.setItem(KEY, fields),
  };
};
const diskWith = text => new Map([[KEY, text]]);

test('what was read whole is not written again until it changes', async () => {
  const {storage, read, write, reports} = launchOn(
    diskWith(textOf({items: [A]})),
  );
  storage.setItem = jest.fn(storage.setItem);
  await write(await read());
  expect(storage.setItem).not.toHaveBeenCalled();
  await write({items: [A, B]});
  expect(storage.setItem.mock.calls).toEqual([[KEY, textOf({items: [A, B]})]]);
  expect(reports).toEqual([]);
});

describe('a read', () => {
  test('that fails once is tried again', async () => {
    const {storage, read} = launchOn(diskWith(textOf({items: [A]})));
    storage.getItem = jest.fn(storage.getItem).mockImplementationOnce(refuse);
    expect(await read()).toEqual({items: [A]});
  });

  test('that keeps failing bars every write, and says so again at the first change', async () => {
    const disk = diskWith(textOf({items: [A]}));
    const {storage, read, write, reports} = launchOn(disk);
    storage.getItem = refuse;
    expect(await read()).toBeUndefined();
    await write({items: []});
    expect(reports).toEqual(['unread']);
    await write({items: [B]});
    await write({items: [B, B]});
    expect(reports).toEqual(['unread', null, 'unread']);
    expect(disk).toEqual(diskWith(textOf({items: [A]})));
  });

  test('that hangs is given up, and its late answer does not lift the bar', async () => {
    jest.useFakeTimers();
    const text = textOf({items: [A]});
    const disk = diskWith(text);
    const {storage, read, write, reports} = launchOn(disk);
    storage.getItem = () =>
      new Promise(resolve => setTimeout(resolve, 60000, text));
    const reading = read();
    await jest.runAllTimersAsync();
    jest.useRealTimers();
    expect(await reading).toBeUndefined();
    await write({items: []});
    expect(reports).toEqual(['unread']);
    expect(disk).toEqual(diskWith(text));
  });

  test.each([textOf({items: [A]}, 2), '{"version":7,"rows":[]}'])(
    'of a newer version leaves it alone: %s',
    async text => {
      const disk = diskWith(text);
      const {read, write, reports} = launchOn(disk);
      expect(await read()).toBeUndefined();
      await write({items: []});
      expect(reports).toEqual(['newer']);
      expect(disk).toEqual(diskWith(text));
    },
  );
});

describe('damage', () => {
  test.each([
    '',
    'null',
    '[]',
    '{}',
    '\u0000\ufffd',
    '{"version":1,"fields":{"items":[{"na',
    '{"version":1,"fields":[]}',
    '{"version":0,"fields":{}}',
  ])('%j is set aside before anything is written', async text => {
    const disk = diskWith(text);
    const {read, write, reports} = launchOn(disk);
    expect(await read()).toEqual({});
    await write({items: [B]});
    expect(reports).toEqual(['damaged']);
    expect(Object.fromEntries(disk)).toEqual({
      [KEY]: textOf({items: [B]}),
      [`${KEY}.damaged.1`]: text,
    });
  });

  test('costs only the bad item, entry or field, at any depth', async () => {
    const {read} = launchOn(
      diskWith(
        textOf({
          items: [
            A,
            null,
            {name: 7, sizes: []},
            {name: 'c', sizes: [3, 'x', 4]},
            B,
          ],
          byName: {a: 1, b: 'two'},
          count: 'many',
        }),
      ),
    );
    expect(await read()).toEqual({
      items: [A, {name: 'c', sizes: [3, 4]}, B],
      byName: {a: 1},
    });
  });

  test('is copied once however often the app is killed, and never over an earlier copy', async () => {
    const disk = diskWith('first');
    await launchOn(disk).read();
    await launchOn(disk).read();
    disk.set(KEY, 'second');
    await launchOn(disk).read();
    await launchOn(disk).read();
    expect([...disk.values()]).toEqual(['second', 'first', 'second']);
  });

  test('that cannot be set aside shows what is readable, and bars every write', async () => {
    const text = textOf({items: [A, 'bad']});
    const disk = diskWith(text);
    const {storage, read, write, reports} = launchOn(disk);
    storage.setItem = jest.fn(storage.setItem).mockImplementationOnce(refuse);
    await write(await read());
    expect(await launchOn(new Map(disk)).read()).toEqual({items: [A]});
    expect(reports).toEqual(['unread']);
    expect(disk).toEqual(diskWith(text));
  });
});

describe('a write', () => {
  test('to a full disk is reported, and made good on coming back to the app', async () => {
    const disk = diskWith(textOf({items: [A]}));
    const {storage, inFront, read, write, reports} = launchOn(disk);
    const {setItem} = storage;
    await read();
    storage.setItem = refuse;
    await write({items: [A, B]});
    expect(reports).toEqual(['unsaved']);
    expect(await launchOn(disk).read()).toEqual({items: [A]});

    storage.setItem = setItem;
    inFront.set(true);
    await tick();
    expect(reports).toEqual(['unsaved', null]);
    expect(await launchOn(disk).read()).toEqual({items: [A, B]});
  });

  test('that is slow leaves the old text until it ends, and cannot land on a later one', async () => {
    const disk = diskWith(textOf({count: 0}));
    const {storage, read, write} = launchOn(disk);
    const {setItem} = storage;
    let finish;
    await read();
    storage.setItem = jest
      .fn(setItem)
      .mockImplementationOnce((...item) =>
        new Promise(resolve => (finish = resolve)).then(() => setItem(...item)),
      );
    write({count: 1});
    await tick();
    const last = write({count: 2});
    await tick();
    expect(await launchOn(disk).read()).toEqual({count: 0});
    finish();
    await last;
    expect(await launchOn(disk).read()).toEqual({count: 2});
  });
});

describe('migration', () => {
  const STEPS = [
    ({names}) => ({items: names.map(name => ({name}))}),
    ({items}) => ({items: items.map(item => ({...item, sizes: []}))}),
  ];

  test.each([
    [1, {names: ['b']}],
    [2, {items: [{name: 'b'}]}],
    [3, {items: [B]}],
  ])('lifts version %i by the steps that it lacks', async (version, fields) => {
    const disk = diskWith(textOf(fields, version));
    const {read, write, reports} = launchOn(disk, STEPS);
    await write(await read());
    expect(disk).toEqual(diskWith(textOf({items: [B]}, 3)));
    expect(reports).toEqual([]);
  });

  test('that throws sets the original aside', async () => {
    const text = textOf({names: 7});
    const disk = diskWith(text);
    const {read, write} = launchOn(disk, STEPS);
    await write(await read());
    expect(disk.get(`${KEY}.damaged.1`)).toBe(text);
  });
});
