import type {SagaGenerator} from 'typed-redux-saga';

import type {SagaContext} from 'data/redux/types';

export function* runSyncSaga(_context: SagaContext): SagaGenerator<void> {}
