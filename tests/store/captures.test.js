import {tidyCaptureFiles} from '../../app/tidyCaptureFiles';
import {sharedFiles} from '../../core/captures/sharedFiles';
import {memoryStorage} from '../../device/browser/memoryStorage';
import {deleteCaptures, keepCapture} from '../../store/captureFiles';
import {createToolkitStore} from '../../store/createStore';
import {fakeFiles} from '../fakes/files';

const KEY = 'toolkit.captures';

const entry = (id, more) => ({
  id,
  type: 'photo',
  fileUri: `${id}.jpg`,
  cameraName: 'ALEXA 35',
  modeLabel: '3.3K 6:5',
  focalMm: 40,
  squeeze: 2,
  hfovDeg: 53.63,
  takenAt: new Date(2027, 2, 10, 9, 5, 7).toISOString(),
  framing: 'gate',
  tooWide: false,
  ...more,
});

const newPhone = () => {
  const disk = new Map();
  return {
    disk,
    storage: memoryStorage(disk),
    files: fakeFiles(),
    clock: {now: () => 0},
    telemetry: {recordError: jest.fn()},
  };
};

const start = async phone => {
  const {store, loaded, flush} = createToolkitStore(phone);
  await loaded;
  tidyCaptureFiles(store, phone);
  await new Promise(resolve => setTimeout(resolve, 0));
  const save = (id, writesLeft = Infinity) => {
    const parts = Object.fromEntries(
      ['original', 'thumbnail', 'still'].map(role => [
        role,
        phone.files.create(role, 'jpg'),
      ]),
    );
    phone.files.writesLeft = writesLeft;
    return store.dispatch(keepCapture({capture: entry(id), shot: null}, parts));
  };
  const ids = () => store.getState().captures.items.map(({id}) => id);
  return {store, flush, save, ids};
};

const phoneWith = async (...ids) => {
  const phone = newPhone();
  const app = await start(phone);
  for (const id of ids) {
    await app.save(id);
  }
  await app.flush();
  return phone;
};

const owners = ({files}) => [
  ...new Set([...files.kept.keys()].map(name => name[0])),
];

test.each([0, 1, 2, 3])(
  'a disk that fills after %i writes keeps nothing',
  async writes => {
    const phone = newPhone();
    const app = await start(phone);
    await expect(app.save('a', writes)).rejects.toThrow('ENOSPC');
    expect([app.ids(), owners(phone), phone.files.temporary.size]).toEqual([
      [],
      [],
      0,
    ]);
  },
);

test('a delete that fails keeps that capture whole', async () => {
  const phone = await phoneWith('a', 'b');
  const app = await start(phone);
  const {remove} = phone.files;
  phone.files.remove = name =>
    name === 'b.jpg' ? Promise.reject(new Error('EIO')) : remove(name);
  await expect(
    app.store.dispatch(deleteCaptures([entry('a'), entry('b')])),
  ).rejects.toThrow('EIO');
  expect([app.ids(), owners(phone), phone.files.kept.size]).toEqual([
    ['b'],
    ['b'],
    4,
  ]);
});

describe('at launch', () => {
  test('an interrupted save and an interrupted delete are cleared away', async () => {
    const phone = await phoneWith('a', 'b');
    phone.files.kept.set('c.original.jpg', 'half saved');
    phone.files.kept.delete('b.jpg');
    expect([(await start(phone)).ids(), owners(phone)]).toEqual([['a'], ['a']]);
  });

  test('a capture whose entry never reached storage is restored', async () => {
    const phone = await phoneWith('a');
    const before = phone.disk.get(KEY);
    const app = await start(phone);
    await app.save('b');
    await app.flush();
    phone.disk.set(KEY, before);
    expect((await start(phone)).ids()).toEqual(['b', 'a']);
  });

  test.each([
    ['damaged', phone => phone.disk.set(KEY, '{"version":1,"fie')],
    ['newer', phone => phone.disk.set(KEY, '{"version":99,"fields":{}}')],
    [
      'unread',
      phone => (phone.storage.getItem = () => Promise.reject(new Error('EIO'))),
    ],
  ])(
    'a list that is %s costs no file and hides no capture',
    async (trouble, spoil) => {
      const phone = await phoneWith('a');
      phone.files.kept.set('c.jpg', 'unknown');
      spoil(phone);
      const app = await start(phone);
      expect(app.store.getState().storageHealth.troubles.captures).toBe(
        trouble,
      );
      expect([app.ids(), phone.files.kept.size]).toEqual([['a'], 5]);
    },
  );

  test('pictures whose record cannot be read are left alone', async () => {
    const phone = await phoneWith('a');
    phone.disk.delete(KEY);
    phone.files.kept.set('a.json', '{"capture":');
    await start(phone);
    expect(phone.files.kept.size).toBe(4);
  });

  test('a folder that cannot be listed costs no entry', async () => {
    const phone = await phoneWith('a');
    phone.files.list = () => Promise.reject(new Error('EIO'));
    expect((await start(phone)).ids()).toEqual(['a']);
    expect(phone.telemetry.recordError).toHaveBeenCalledTimes(1);
  });
});

test('shared names give camera, lens and angle, and never clash', () => {
  const shared = sharedFiles([
    entry('a'),
    entry('b', {type: 'video'}),
    entry('c', {cameraName: `../${'長'.repeat(77)}`, squeeze: 1}),
    entry('d', {type: 'video', framing: 'unframed'}),
  ]);
  expect(shared.map(({name, fileName}) => [name, fileName])).toEqual([
    ['a.jpg', 'ALEXA 35 40mm 2x 53.6deg 2027-03-10 09.05.07.jpg'],
    ['b.mp4', 'ALEXA 35 40mm 2x 53.6deg 2027-03-10 09.05.07 (2) uncropped.mp4'],
    ['b.jpg', 'ALEXA 35 40mm 2x 53.6deg 2027-03-10 09.05.07 (2).jpg'],
    ['c.jpg', `${'長'.repeat(27)} 40mm 53.6deg 2027-03-10 09.05.07.jpg`],
    ['d.mp4', 'Not framed to the gate 2027-03-10 09.05.07.mp4'],
  ]);
});
