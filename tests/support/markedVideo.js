const {writeFileSync} = require('node:fs');
const {ASIDE_M, MARKS, OFF_AXIS_M, RADIUS_M} = require('./stageMarks');

const GROUND = [70, 70, 70];

// ITU-R BT.601, in video range.
const TO_PLANES = [
  ([r, g, b]) => 16 + (65.481 * r + 128.553 * g + 24.966 * b) / 255,
  ([r, g, b]) => 128 + (-37.797 * r - 74.203 * g + 112 * b) / 255,
  ([r, g, b]) => 128 + (112 * r - 93.786 * g - 18.214 * b) / 255,
];

/** Writes a one-frame Y4M video of the stage's marks, as a camera that sees `degrees` across would film them. */
exports.writeMarkedVideo = (path, {width, height, degrees}) => {
  const perTangent = width / 2 / Math.tan((degrees * Math.PI) / 360);
  const colourAt = (x, y) => {
    const across = Math.abs(x - width / 2) / perTangent;
    const down = Math.abs(y - height / 2) / perTangent;
    const mark = MARKS.find(
      ({aheadM}) =>
        (across * aheadM - ASIDE_M) ** 2 + (down * aheadM - OFF_AXIS_M) ** 2 <
        RADIUS_M ** 2,
    );
    return mark?.rgb ?? GROUND;
  };
  const planes = TO_PLANES.map((convert, plane) => {
    const step = plane ? 2 : 1;
    const columns = width / step;
    return Uint8Array.from({length: (columns * height) / step}, (_, at) =>
      Math.round(
        convert(
          colourAt(
            ((at % columns) + 0.5) * step,
            (Math.floor(at / columns) + 0.5) * step,
          ),
        ),
      ),
    );
  });
  const header = `YUV4MPEG2 W${width} H${height} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  writeFileSync(path, Buffer.concat([Buffer.from(header), ...planes]));
};
