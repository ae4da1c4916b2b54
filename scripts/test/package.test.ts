import { subset } from 'semver';
import { expect, test } from 'vitest';

import lock from '../../package-lock.json';
import manifest from '../../package.json';

const locked = Object.entries<{ engines?: { node?: string }; hasInstallScript?: boolean }>(
  lock.packages
);

test('every locked package supports each Node release that `engines` names', () => {
  const narrower = locked.filter(
    ([, { engines }]) => engines?.node && !subset(manifest.engines.node, engines.node)
  );
  expect(narrower.map(([path]) => path)).toEqual([]);
});

test('`allowScripts` decides on every install script, since npm 12 runs none unasked', () => {
  const names = locked
    .filter(([, { hasInstallScript }]) => hasInstallScript)
    .map(([path]) => path.split('node_modules/').at(-1));
  expect([...new Set(names)].sort()).toEqual(Object.keys(manifest.allowScripts).sort());
});
