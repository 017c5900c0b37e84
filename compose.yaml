# Untried: no Docker engine has run this file. Its settings go in .env; see docs/running.md.
x-daybake: &daybake
  build: .
  restart: unless-stopped
  stop_grace_period: 40s
  env_file: .env
  environment:
    DATABASE_URL: postgres://daybake@postgres/daybake
    PGPASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}
  volumes:
    - data:/data
  depends_on:
    postgres:
      condition: service_healthy

services:
  server:
    <<: *daybake
    command: serve --no-jobs
    # For a TLS proxy on this host.
    ports:
      - 127.0.0.1:4000:4000

  worker:
    <<: *daybake
    command: worker
    healthcheck:
      disable: true

  postgres:
    image: postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_USER: daybake
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD}
    volumes:
      - postgres:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready -h 127.0.0.1 -U daybake
      interval: 5s
      retries: 12

volumes:
  data:
  postgres:
