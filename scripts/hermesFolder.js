/** Where Hermes's npm packages keep this system's programs. */
exports.HERMES_FOLDER = {
  linux: 'linux64-bin',
  darwin: 'osx-bin',
  win32: 'win64-bin',
}[process.platform];
