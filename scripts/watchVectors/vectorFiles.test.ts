import {readFileSync} from 'node:fs';
import path from 'node:path';

import {createVectorFiles} from './vectorFiles';

// After a failure, run `npm run generate:vectors`, then change ios/WatchCore until `swift test` passes.
test('the committed Swift test vectors equal what the TypeScript code yields', () => {
  const staleFileNames = createVectorFiles()
    .filter(({filePath, text}) => readFileSync(filePath, 'utf8') !== text)
    .map(({filePath}) => path.basename(filePath));

  expect(staleFileNames).toEqual([]);
});
