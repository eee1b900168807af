import {writeFileSync} from 'node:fs';

import {createVectorFiles} from './vectorFiles';

for (const {filePath, text} of createVectorFiles()) {
  writeFileSync(filePath, text);
  console.log(`Wrote ${filePath}`);
}
