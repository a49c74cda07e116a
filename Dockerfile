FROM node:22-slim AS manifests
WORKDIR /app
COPY package.json package-lock.json ./
COPY core/package.json core/
COPY backend/package.json backend/

FROM manifests AS build
RUN npm ci --workspace backend
COPY core/src core/src
COPY backend backend
RUN npm run build

FROM manifests AS runtime
ENV NODE_ENV=production HOST=0.0.0.0 PORT=4000
RUN npm ci --omit=dev --workspace backend && npm cache clean --force
COPY --from=build /app/backend/dist backend/dist
USER node
EXPOSE 4000
HEALTHCHECK --interval=15s --timeout=10s --start-period=30s CMD ["node", "backend/dist/healthCheck.js"]
# Started without npm, so that SIGTERM reaches the server.
CMD ["node", "--max-old-space-size=1024", "backend/dist/index.js"]
