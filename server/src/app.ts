import express, { type Express } from "express";
import helmet from "helmet";
import type { Dependencies } from "./dependencies.ts";
import { handleError, handleUnknownRoute } from "./http/error-handler.ts";
import { createRequestLogger } from "./http/request-logger.ts";
import { routes } from "./routes.ts";

export function createApp(dependencies: Dependencies): Express {
  const app = express();
  app.set("trust proxy", dependencies.config.trustedProxyCount);
  app.set("etag", false);
  app.use(createRequestLogger(dependencies.logger));
  app.use(helmet());
  // The app keeps its own per-account cache; a platform HTTP cache would outlive sign-out.
  app.use((_request, response, next) => {
    response.set("Cache-Control", "no-store");
    next();
  });
  app.use(express.json());
  for (const { contract, createHandler } of routes) {
    app[contract.method](contract.path, createHandler(dependencies));
  }
  app.use(handleUnknownRoute);
  app.use(handleError);
  return app;
}
