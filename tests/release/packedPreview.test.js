const {spawn} = require('node:child_process');
const {once} = require('node:events');
const {mkdtempSync, rmSync} = require('node:fs');
const {tmpdir} = require('node:os');
const path = require('node:path');
const {bin} = require('../../package.json');
const {ROOT, run} = require('./support/releaseBundle');

test('the packed command serves the built preview on loopback', async () => {
  const folder = mkdtempSync(path.join(tmpdir(), 'packed-'));
  const {stdout} = await run('npm', [
    'pack',
    '--ignore-scripts',
    '--json',
    `--pack-destination=${folder}`,
  ]);
  await run('tar', [
    '-xzf',
    path.join(folder, JSON.parse(stdout)[0].filename),
    '-C',
    folder,
  ]);

  const command = spawn(
    process.execPath,
    [path.join(folder, 'package', Object.values(bin)[0])],
    {
      env: {PORT: '0', NODE_PATH: path.join(ROOT, 'node_modules')},
    },
  );
  try {
    const [address] = String(await once(command.stdout, 'data')).match(
      /http:\S+/,
    );
    expect(new URL(address).hostname).toBe('127.0.0.1');
    const [, script] = (await (await fetch(address)).text()).match(
      /src="(.+?\.js)"/,
    );
    expect(await (await fetch(new URL(script, address))).text()).toContain(
      'Wider than this phone can show',
    );
  } finally {
    command.kill();
    rmSync(folder, {recursive: true});
  }
});
