import express, {type Express} from 'express';
import helmet from 'helmet';

import {CrewError} from 'features/crewProtocol';

import type {AppListing} from '../configuration';
import type {ServerContext} from '../context';
import {createAppLinkRouter} from '../routes/appLinks';
import {createCrewRouter} from '../routes/crews';
import {createHealthRouter} from '../routes/health';
import {createInviteRouter} from '../routes/invites';
import {createLandingRouter} from '../routes/landing';
import {createMediaRouter} from '../routes/media';
import {createMemberRouter} from '../routes/members';
import {createPostRouter} from '../routes/posts';
import {createReportRouter} from '../routes/reports';
import type {Hub} from '../socket/hub';
import {
  createErrorHandler,
  createRequestLimit,
  createRequestLog,
} from './middleware';

const CONTENT_SECURITY_POLICY = {
  useDefaults: false,
  directives: {
    defaultSrc: ["'none'"],
    scriptSrc: ["'self'"],
    styleSrc: ["'self'"],
    fontSrc: ["'self'"],
    imgSrc: ["'self'"],
    baseUri: ["'none'"],
    formAction: ["'none'"],
    frameAncestors: ["'none'"],
  },
};

export function createApp(
  context: ServerContext,
  hub: Hub,
  appListing: AppListing,
): Express {
  return express()
    .use(createRequestLog(context))
    .use(helmet({contentSecurityPolicy: CONTENT_SECURITY_POLICY}))
    .use(createHealthRouter(hub))
    .use(createRequestLimit(context))
    .use(createLandingRouter(appListing))
    .use(createAppLinkRouter(appListing))
    .use('/crews', (_request, response, next) => {
      response.set('Cache-Control', 'no-store');
      next();
    })
    .use(express.json({limit: context.limits.maxJsonBodyBytes}))
    .use(createCrewRouter(context))
    .use(createInviteRouter(context))
    .use(createMemberRouter(context))
    .use(createPostRouter(context))
    .use(createReportRouter(context))
    .use(createMediaRouter(context))
    .use(() => {
      throw new CrewError('not_found', 'No route matches the method and path.');
    })
    .use(createErrorHandler(context));
}
