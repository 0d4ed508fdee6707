// Runs a release bundle over fake native modules, without what Hermes lacks, and
// prints what it drew and evaluated: launchBundle.js <platform> <folder> <new|returning> [screen...]
const {readFileSync} = require('node:fs');
const path = require('node:path');
const vm = require('node:vm');
const STORED = require('../../store/storedByRelease1.json');
const {fakeNatives} = require('./fakeNatives');
const {fakeRenderer} = require('./fakeRenderer');

const [platform, folder, user, ...others] = process.argv.slice(2);
const read = (...parts) => readFileSync(path.join(...parts), 'utf8');
const pause = () => new Promise(resolve => setTimeout(resolve, 5));

const storedRows = () =>
  Object.entries(STORED).map(([slice, stored]) => [
    `toolkit.${slice}`,
    JSON.stringify(stored),
  ]);

/** Stands between Metro's `__d` and the bundle, and keeps the size of each module that has not run. */
const watchModules = app => {
  const waiting = new Map();
  let define;
  Object.defineProperty(app, '__d', {
    set: given => (define = given),
    get: () => (factory, id, dependencies) => {
      waiting.set(id, Buffer.byteLength(factory.toString()));
      const watched = (...parts) => {
        waiting.delete(id);
        return factory(...parts);
      };
      define(watched, id, dependencies);
    },
  });
  return waiting;
};

const firstScreens = ({type, id, data, children}) =>
  type === 'Component'
    ? [{id, name: data.name}]
    : children.flatMap(firstScreens);

const main = async () => {
  const errors = [];
  const script = read(folder, 'index.js');
  const files = JSON.parse(read(folder, 'modules.json'));
  const renderer = fakeRenderer();
  let screens = [];
  const {phone, globals} = fakeNatives({
    platform,
    disk: new Map(user === 'returning' ? storedRows() : []),
    onRoot: root => (screens = firstScreens(root)),
    onError: error => errors.push(error),
    global: () => app,
  });
  const app = vm.createContext({
    ...globals,
    nativeFabricUIManager: renderer.manager,
  });
  const waiting = watchModules(app);
  const fail = error => errors.push(error.stack);
  process.on('uncaughtException', fail).on('unhandledRejection', fail);
  vm.runInContext(
    `global = this; {${read(__dirname, '../../support/hermesGaps.js')}}`,
    app,
  );
  vm.runInContext(script, app, 'index.js');

  const emit = (event, body) => app.__rctDeviceEventEmitter.emit(event, body);
  const show = async ({id, name, props}, rootTag) => {
    const event = {componentId: id, componentName: name};
    app.RN$AppRegistry.runApplication(name, {
      rootTag,
      initialProps: {componentId: id, ...props},
      fabric: true,
    });
    emit('RNN.ComponentDidAppear', event);
    for (let turn = 0; turn < 40; turn++) {
      await pause();
      renderer.layOut(rootTag);
    }
    const views = renderer.viewsOf(rootTag);
    const seen = {
      name,
      views: [...new Set(views.map(view => view.name))],
      texts: views.flatMap(view => view.props.text ?? []),
      cameraRunning: !!phone.open?.isRunning,
      evaluated: files.filter((_, file) => !waiting.has(file)),
      evaluatedBytes: [...waiting.values()].reduce(
        (left, bytes) => left - bytes,
        Buffer.byteLength(script),
      ),
    };
    emit('RNN.ComponentDidDisappear', event);
    return seen;
  };

  emit('RNN.AppLaunched');
  for (let turn = 0; turn < 400 && !screens.length; turn++) {
    await pause();
  }
  const shown = [];
  const opened = others.map(name => ({
    id: name,
    name,
    props: {screenId: name, role: 'pushed', params: {}},
  }));
  for (const screen of [...screens, ...opened]) {
    shown.push(await show(screen, shown.length * 10 + 1));
  }
  process.stdout.write(JSON.stringify({errors, shown}), () => process.exit());
};

main().catch(error => {
  console.error(error);
  process.exit(1);
});
