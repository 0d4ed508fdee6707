const NOTES = [
  '',
  'Good for focus',
  '',
  'Boom dips in at the end, and the dolly is late on the second mark.',
  'Łódź, вечер, ήλιος',
];

const two = value => String(value).padStart(2, '0');

/** Stored takes: six to a scene, a hundred to a day and every fifth circled. */
exports.someTakes = (count, overrides = {}) =>
  Array.from({length: count}, (_, index) => {
    const minute = `${two(8 + Math.floor((index % 100) / 10))}:${two(
      (index % 10) * 6,
    )}`;
    return {
      id: `take-${String(index).padStart(16, '0')}`,
      scene: `${Math.floor(index / 6) + 1}A`,
      take: (index % 6) + 1,
      roll: `A${String(Math.floor(index / 20) + 1).padStart(3, '0')}`,
      cameraLabel: 'ALEXA 35',
      focalMm: [25, 35, 50][index % 3],
      squeeze: 1,
      fps: 24,
      timecodeRate: '24',
      tcIn: `${minute}:00:${two(index % 24)}`,
      tcOut: `${minute}:42:07`,
      note: NOTES[index % NOTES.length],
      circled: index % 5 === 4,
      loggedOn: new Date(Date.UTC(2027, 2, 10 + Math.floor(index / 100)))
        .toISOString()
        .slice(0, 10),
      ...overrides,
    };
  });
