import {Router} from 'express';

import type {ServerContext} from '../context';
import {authenticateCaller, readPathIds} from '../http/authentication';
import {dismissReport, listReports} from '../services/reports';

export function createReportRouter(context: ServerContext): Router {
  return Router()
    .get('/crews/:crewId/reports', async (request, response) => {
      const caller = await authenticateCaller(context, request);
      response.json({reports: await listReports(context, caller)});
    })
    .delete('/crews/:crewId/reports/:clientId', async (request, response) => {
      const caller = await authenticateCaller(context, request);
      await dismissReport(context, caller, readPathIds(request).clientId);
      response.status(204).end();
    });
}
