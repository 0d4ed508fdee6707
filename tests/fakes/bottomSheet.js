// The sheet needs native layout and gestures, so Jest takes the library's own mock.
// The real sheet is driven in tests/browser/firstLaunch.test.js.
module.exports = {__esModule: true, ...require('@gorhom/bottom-sheet/mock')};
