const FRAME_MS = 16;
const REST_MS = 120;

const middleOf = ({x, y, width, height}) => ({
  x: x + width / 2,
  y: y + height / 2,
});

const pause = ms => new Promise(resolve => setTimeout(resolve, ms));

/** Real touch events, sent through Chromium's input pipeline. */
const fingersOn = async page => {
  const session = await page.context().newCDPSession(page);
  const send = (type, points) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map((point, id) => ({...point, id})),
    });

  /** `at(progress)` places the fingers, from 0 to 1. With `lift: false` they stay down. */
  const stroke = async (at, {steps = 12, lift = true} = {}) => {
    await send('touchStart', at(0));
    const moves = [];
    for (let step = 1; step <= steps; step++) {
      moves.push(send('touchMove', at(step / steps)));
      await pause(FRAME_MS);
    }
    await Promise.all(moves);
    if (lift) {
      // Chromium takes a moving finger's lift for a fling, and swallows the next tap.
      await pause(REST_MS);
      await send('touchEnd', []);
    }
  };

  return {
    session,
    stroke,
    lift: () => send('touchEnd', []),
    tap: point => page.touchscreen.tap(point.x, point.y),
    hold: async (point, until) => {
      await send('touchStart', [point]);
      await until();
      await send('touchEnd', []);
    },
    drag: (from, by, options) =>
      stroke(
        progress => [
          {x: from.x + by.x * progress, y: from.y + by.y * progress},
        ],
        options,
      ),
    /** Two fingers about a point, from one span to another. */
    pinch: ({x, y}, from, to, options) =>
      stroke(
        progress =>
          [-1, 1].map(side => ({
            x: x + (side * from * (to / from) ** progress) / 2,
            y,
          })),
        options,
      ),
  };
};

module.exports = {fingersOn, middleOf};
