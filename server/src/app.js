import express from 'express';
import helmet from 'helmet';
import { handleError, rejectUnknownRoute } from './http/error-handler.js';
import { requireHttps } from './http/require-https.js';
import { mountRoute } from './http/route.js';
import { createRequestLogger } from './logging.js';
import { routes } from './routes.js';

function preventCaching(request, response, next) {
  response.set('Cache-Control', 'no-store');
  next();
}

/** @param context The result of `createContext`, with a `kycVerifier`. */
export function createApp(context) {
  const app = express();
  app.disable('etag');
  app.use(createRequestLogger(context.logger), helmet(), preventCaching);
  const { trustedProxies } = context.config;
  if (trustedProxies) app.set('trust proxy', trustedProxies).use(requireHttps);
  for (const route of routes) mountRoute(app, route, context);
  app.use(rejectUnknownRoute, handleError);
  return app;
}
