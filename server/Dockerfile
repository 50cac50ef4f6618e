FROM python:3.11-slim AS dependencies

WORKDIR /build
COPY pyproject.toml requirements.txt ./
# The lock file also pins the test tools, so it only constrains the versions here.
RUN python -c "import tomllib; print(*tomllib.load(open('pyproject.toml', 'rb'))['project']['dependencies'], sep='\n')" > runtime.txt \
  && python -m venv /opt/venv \
  && /opt/venv/bin/pip install --no-cache-dir --requirement runtime.txt --constraint requirements.txt

FROM python:3.11-slim

RUN useradd --uid 1000 --user-group cartera \
  && install --directory --owner cartera --group cartera /var/lib/cartera
ENV PATH=/opt/venv/bin:$PATH PYTHONUNBUFFERED=1 STORAGE_DIRECTORY=/var/lib/cartera

COPY --from=dependencies /opt/venv /opt/venv
WORKDIR /app
COPY alembic.ini ./
COPY migrations migrations
COPY cartera cartera

USER cartera
EXPOSE 8000
# The keep-alive timeout outlasts a proxy's, so that the proxy never reuses a closing connection.
# A phone's only WebSocket frame is its token, and hints are too short to gain from compression.
CMD ["uvicorn", "--factory", "cartera.main:create_app", "--host", "0.0.0.0", "--port", "8000", \
  "--timeout-keep-alive", "130", "--timeout-graceful-shutdown", "8", \
  "--ws-max-size", "4096", "--ws-per-message-deflate", "false"]
