FROM node:22-bookworm-slim AS build
WORKDIR /app
COPY . .
RUN npm ci && npm run build && npm ci --omit=dev --workspace services/server

FROM node:22-bookworm-slim
WORKDIR /app
COPY --from=build /app/node_modules node_modules
COPY --from=build /app/services/server services/server
COPY --from=build /app/apps/mobile/dist apps/mobile/dist
ENV NODE_ENV=production HOST=0.0.0.0 PORT=3000
USER node
EXPOSE 3000
HEALTHCHECK CMD ["node", "-e", "fetch('http://127.0.0.1:3000/api/v1/health').then((it) => process.exit(it.ok ? 0 : 1))"]
# Keep these options equal to those of the `start` script in package.json.
ENV MALLOC_ARENA_MAX=2 MALLOC_MMAP_THRESHOLD_=131072
CMD ["node", "--enable-source-maps", "--heap-growing-percent=30", "services/server/dist/main.js"]
