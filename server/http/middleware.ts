import type { RequestHandler } from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';

import type { Settings } from '../settings';

/** Logs the route pattern instead of the URL, whose query can hold a sign-in or class code. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    response.on('finish', () => {
      logger.info({
        method: request.method,
        route: (request.route as { path: string } | undefined)?.path,
        status: response.statusCode,
        ms: Math.round(performance.now() - startTime),
      });
    });
    next();
  };
}

/** The API never serves a document, so it leaves out the headers that apply only to one. */
export function createApiSecurityHeaders(settings: Settings): RequestHandler {
  return helmet({
    contentSecurityPolicy: false,
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
    referrerPolicy: false,
    xDnsPrefetchControl: false,
    xDownloadOptions: false,
    xFrameOptions: false,
    xPermittedCrossDomainPolicies: false,
    xPoweredBy: false,
    xXssProtection: false,
    crossOriginResourcePolicy: !settings.WEB_APP_URL,
  });
}

export function createPageSecurityHeaders(settings: Settings): RequestHandler {
  return helmet({
    contentSecurityPolicy: {
      directives: {
        // React Native Web inserts its style rules at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        fontSrc: ["'self'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", settings.PUBLIC_URL.replace(/^http/, 'ws')],
        upgradeInsecureRequests: settings.PUBLIC_URL.startsWith('https:') ? [] : null,
      },
    },
    crossOriginResourcePolicy: !settings.WEB_APP_URL,
  });
}
