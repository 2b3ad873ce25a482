# The server on PostgreSQL, behind a proxy that gets its own TLS certificate.
# Settings go in .env beside this file; see docs/operating.md.
services:
  proxy:
    image: caddy:2
    configs: [{ source: caddyfile, target: /etc/caddy/Caddyfile }]
    ports: ['80:80', '443:443']
    volumes: [certificates:/data]
    depends_on: [server]
    restart: unless-stopped

  server:
    build:
      context: .
      args: [EXPO_PUBLIC_SENTRY_DSN]
    # Without `raw`, Compose would expand each $ in a secret.
    env_file: [{ path: .env, format: raw }]
    environment:
      HOST: 0.0.0.0
      PORT: 3000
      DATA_DIR: /data
      PUBLIC_URL: https://${DOMAIN}
      DATABASE_URL: postgres://app:${POSTGRES_PASSWORD}@database/app
      # No port is published, so only the proxy's private address can reach the server.
      TRUST_PROXY: uniquelocal
    volumes: [media:/data]
    depends_on:
      database: { condition: service_healthy }
    stop_grace_period: 15s
    restart: unless-stopped

  database:
    image: postgres:15
    environment:
      POSTGRES_USER: app
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}
    volumes: [database:/var/lib/postgresql/data]
    healthcheck:
      test: pg_isready -h 127.0.0.1 -U app
      interval: 5s
      retries: 12
    restart: unless-stopped

configs:
  caddyfile:
    content: |
      {
        # Caddy's other logs name visitors' addresses. These are about certificates.
        log {
          include tls
        }
      }
      ${DOMAIN:?Set DOMAIN in .env} {
        reverse_proxy server:3000
      }

volumes:
  certificates:
  database:
  media:
