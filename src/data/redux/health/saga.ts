import type {SagaGenerator} from 'typed-redux-saga';

import type {SagaContext} from 'data/redux/types';

export function* runHealthSaga(_context: SagaContext): SagaGenerator<void> {}
