FROM node:24-bookworm AS build
WORKDIR /app
COPY . .
ARG EXPO_PUBLIC_SENTRY_DSN
# Builds the web app, then keeps only the server's packages, at their locked versions.
RUN npm ci --ignore-scripts \
  && npm run prepare \
  && npm ci --ignore-scripts --omit=dev --workspace rules --include-workspace-root \
  && npm rebuild better-sqlite3

FROM node:24-bookworm-slim
WORKDIR /app
COPY --from=build /app/package.json ./
COPY --from=build /app/node_modules node_modules
COPY --from=build /app/bin bin
COPY --from=build /app/rules rules
COPY --from=build /app/backend backend
COPY --from=build /app/website website
COPY --from=build /app/mobile/dist/web mobile/dist/web
RUN ln -s /app/bin/left-leaning-dating.js /usr/local/bin/left-leaning-dating \
  && install -d -o node -g node -m 700 /data
ENV NODE_ENV=production HOST=0.0.0.0 PORT=3000 DATA_DIR=/data
# Makes glibc give the memory of large pictures back.
ENV MALLOC_MMAP_THRESHOLD_=262144
USER node
VOLUME /data
EXPOSE 3000
HEALTHCHECK CMD node -e "fetch('http://127.0.0.1:' + process.env.PORT + '/health').then((answer) => process.exit(answer.ok ? 0 : 1))"
# The server migrates the database, then listens.
CMD ["left-leaning-dating", "serve"]
