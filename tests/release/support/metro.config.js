// The project's Metro configuration, which also notes the file behind each module id.
const {writeFileSync} = require('node:fs');
const path = require('node:path');
const config = require('../../../metro.config');

const files = [];
const ids = new Map();

process.on('exit', () =>
  writeFileSync(process.env.MODULE_LIST, JSON.stringify(files)),
);

const idOf = file => {
  if (!ids.has(file)) {
    const name = path.relative(config.projectRoot, file);
    ids.set(file, files.push(name.split(path.sep).join('/')) - 1);
  }
  return ids.get(file);
};

module.exports = {
  ...config,
  serializer: {...config.serializer, createModuleIdFactory: () => idOf},
};
