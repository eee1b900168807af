import type {SagaGenerator} from 'typed-redux-saga';

import type {SagaContext} from 'data/redux/types';

export function* runCrewsSaga(_context: SagaContext): SagaGenerator<void> {}
