import assert from 'node:assert/strict';

import { EXPORT_SIZE_BUDGETS, exportProductionApp } from './productionExport';

const DEV_MODULE_PATTERN = /^\/dev\//;

for (const { platform, byteCount, modulePaths } of exportProductionApp()) {
  const budget = EXPORT_SIZE_BUDGETS[platform];
  console.log(`${platform}: ${byteCount} of ${budget} bytes, ${modulePaths.length} modules`);

  // Without this, a change in the format of the paths would let the next assertion pass.
  assert.ok(modulePaths.includes('/src/App.tsx'), `the ${platform} source map lacks /src/App.tsx`);
  assert.deepEqual(
    modulePaths.filter((modulePath) => DEV_MODULE_PATTERN.test(modulePath)),
    [],
    `the ${platform} bundle contains dev modules`,
  );
  assert.ok(byteCount <= budget, `the ${platform} export exceeds its budget of ${budget} bytes`);
}
