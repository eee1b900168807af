import {createAction} from '@reduxjs/toolkit';

/** Returns every slice to its initial state, except the entitlement and the query cache. */
export const resetUserState = createAction('resetUserState');
