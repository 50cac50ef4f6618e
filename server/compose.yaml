name: cartera

x-logging: &logging
  driver: local

x-server: &server
  build: .
  init: true
  logging: *logging
  env_file: .env
  environment:
    DATABASE_URL: postgresql://cartera:${POSTGRES_PASSWORD}@postgres/cartera
    REDIS_URL: redis://redis:6379/0
    SECRET_KEY: ${SECRET_KEY:?Set SECRET_KEY in .env}
    PUBLIC_URL: ${PUBLIC_URL:?Set PUBLIC_URL in .env}
    # A proxy on the host connects from the gateway of Docker's network.
    FORWARDED_ALLOW_IPS: ${FORWARDED_ALLOW_IPS:-172.16.0.0/12,192.168.0.0/16}
  volumes:
    - files:/var/lib/cartera

x-daemon: &daemon
  <<: *server
  restart: unless-stopped
  depends_on:
    migrate:
      condition: service_completed_successfully
    redis:
      condition: service_started

services:
  migrate:
    <<: *server
    command: alembic upgrade head
    depends_on:
      postgres:
        condition: service_healthy

  api:
    <<: *daemon
    ports:
      - 127.0.0.1:8000:8000
    healthcheck:
      test: python -c "import urllib.request; urllib.request.urlopen('http://127.0.0.1:8000/health')"
      interval: 30s
      timeout: 10s
      start_period: 30s

  worker:
    <<: *daemon
    command: python -m cartera.worker
    # Longer than a request to WhatsApp, so that a stop leaves no send with an unknown outcome.
    stop_grace_period: 40s

  postgres:
    image: postgres:15
    # The DETAIL line of an error quotes the row.
    command: postgres -c log_error_verbosity=terse
    restart: unless-stopped
    logging: *logging
    shm_size: 256mb
    environment:
      POSTGRES_USER: cartera
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      # Over TCP, since the temporary server of the first start answers only on its socket.
      test: pg_isready --host 127.0.0.1 --username cartera
      interval: 5s
      retries: 20

  redis:
    image: redis:7
    # Redis holds only hints and job triggers, so nothing is saved.
    command: ['redis-server', '--save', '']
    restart: unless-stopped
    logging: *logging

volumes:
  database:
  files:
