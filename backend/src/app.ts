import { APP_SCHEME, SERVER_TIME_HEADER } from "@inchstones/core";
import cors from "cors";
import express, { type Express } from "express";
import helmet from "helmet";
import { createCompression } from "./middleware/compression";
import { createErrorResponder } from "./middleware/errorResponder";
import { createHttpsOnly, type TransportPolicy } from "./middleware/httpsOnly";
import { createRequestLimit } from "./middleware/requestLimit";
import { createRequestLogger } from "./middleware/requestLogger";
import { createResponseHeaders } from "./middleware/responseHeaders";
import { createApiRoutes } from "./routes/apiRoutes";
import { createAppLinkRoutes } from "./routes/appLinkRoutes";
import { createHealthHandler } from "./routes/healthRoutes";
import type { ServiceContext } from "./services/context";
import { ServiceError } from "./services/serviceError";

export interface AppOptions {
  rateLimitScale: number;
  /** By default no proxy is trusted, and plain HTTP is accepted only from loopback. */
  transportPolicy?: TransportPolicy;
  /** Origin of a browser build of the app. It may call the API, and mailed links open it instead of the phone app. */
  browserOrigin?: string;
}

const PREFLIGHT_MAX_AGE_SECONDS = 600;

export function buildApp(
  context: ServiceContext,
  { rateLimitScale, transportPolicy = {}, browserOrigin }: AppOptions,
): Express {
  const app = express();
  app.set("etag", false);
  app.set("trust proxy", transportPolicy.isTrustedProxy ?? false);

  app.use(createRequestLogger(context.logger), helmet(), createResponseHeaders(context.clock));
  if (browserOrigin) {
    app.use(
      cors({
        origin: browserOrigin,
        exposedHeaders: [SERVER_TIME_HEADER],
        maxAge: PREFLIGHT_MAX_AGE_SECONDS,
      }),
    );
  }
  app.use(createRequestLimit(rateLimitScale));
  // Load balancers check health over plain HTTP.
  app.get("/health", createHealthHandler(context));
  app.use(createHttpsOnly(transportPolicy));

  app.use(createCompression(), createApiRoutes(context));
  app.use(createAppLinkRoutes(browserOrigin ? `${browserOrigin}/` : `${APP_SCHEME}://`));
  app.use((_request, _response, next) => next(new ServiceError("not-found", "errors.notFound")));
  app.use(createErrorResponder(context.logger));
  return app;
}
