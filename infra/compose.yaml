# From the repository's root: docker compose --env-file .env -f infra/compose.yaml up -d --build
name: lambkin

# Docker's default driver never rotates a log, and a full disk stops PostgreSQL.
x-service: &service
  restart: unless-stopped
  logging: { driver: local }

services:
  database:
    <<: *service
    image: postgres:15
    environment:
      POSTGRES_USER: lambkin
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?set it in .env}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready --host localhost --username lambkin
      interval: 5s

  server:
    <<: *service
    build: { context: .., dockerfile: infra/Dockerfile }
    init: true
    # A mail in flight can outlast the default of 10 s.
    stop_grace_period: 40s
    env_file: ../.env
    environment:
      DATABASE_URL: postgres://lambkin:${POSTGRES_PASSWORD}@database/lambkin
      HOST: 0.0.0.0
      PORT: 3000
      # Only Caddy can reach this port, over the private network.
      TRUST_PROXY: uniquelocal
    depends_on:
      database: { condition: service_healthy }

  caddy:
    <<: *service
    image: caddy:2
    environment:
      PUBLIC_URL: ${PUBLIC_URL}
    ports: ["80:80", "443:443"]
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data

volumes:
  database:
  certificates:
