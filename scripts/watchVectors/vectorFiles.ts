import path from 'node:path';

import {createEngineVectors} from './engineVectors';
import {createLogVectors} from './logVectors';
import {
  createMessageVectors,
  createRejectedFrameVectors,
} from './messageVectors';
import {createSessionVectors} from './sessionVectors';
import {createConstantVectors, createWindowVectors} from './windowVectors';

const VECTOR_DIRECTORY = path.join(
  __dirname,
  '../../ios/WatchCore/Tests/WatchCoreTests/Vectors',
);

/** The inputs and TypeScript results that the Swift tests replay: JSON arrays with one element per line. */
export function createVectorFiles(): {filePath: string; text: string}[] {
  const vectorsByName: Record<string, object[]> = {
    constants: createConstantVectors(),
    engine: createEngineVectors(),
    log: createLogVectors(),
    messages: createMessageVectors(),
    rejectedFrames: createRejectedFrameVectors(),
    session: createSessionVectors(),
    windows: createWindowVectors(),
  };
  return Object.entries(vectorsByName).map(([name, vectors]) => ({
    filePath: path.join(VECTOR_DIRECTORY, `${name}.json`),
    text: `[\n${vectors.map(item => JSON.stringify(item)).join(',\n')}\n]\n`,
  }));
}
