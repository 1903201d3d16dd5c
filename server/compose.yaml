# One host that runs everything. Copy .env.example to .env first; docs/deployment.md has the steps.
name: dilo

services:
  proxy:
    image: caddy:2
    command: caddy reverse-proxy --from ${API_DOMAIN:?} --to server:8080
    ports: ["80:80", "443:443"]
    volumes: ["certificates:/data"]
    restart: unless-stopped

  server:
    build: .
    env_file: .env
    environment:
      DATABASE_URL: postgres://dilo:${POSTGRES_PASSWORD:?}@postgres/dilo
      REDIS_URL: redis://redis:6379
      S3_ENDPOINT: http://storage:8333
      S3_BUCKET: dilo-audio
      S3_ACCESS_KEY_ID: dilo
      VOSK_URL_EN: ws://vosk-en:2700
      VOSK_URL_ES: ws://vosk-es:2700
      VOSK_KEYWORD_URL_EN: ws://vosk-en:2700
      VOSK_KEYWORD_URL_ES: ws://vosk-es:2700
      TRUSTED_PROXIES: &subnet 172.28.0.0/24
    volumes: ["./secrets:/secrets:ro"]
    depends_on:
      postgres:
        condition: service_healthy
    # Shutdown stores the running calls, then waits for requests and jobs.
    stop_grace_period: 45s
    restart: unless-stopped

  postgres:
    image: postgres:15
    # The timeout releases the locks of a transaction whose connection was lost.
    command: postgres -c idle_in_transaction_session_timeout=30s
    environment:
      POSTGRES_USER: dilo
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    healthcheck:
      test: ["CMD", "pg_isready", "--host", "localhost", "--username", "dilo"]
      interval: 5s
      retries: 12
    volumes: ["postgres:/var/lib/postgresql/data"]
    restart: unless-stopped

  redis:
    image: redis:7
    command: redis-server --appendonly yes
    volumes: ["redis:/data"]
    restart: unless-stopped

  # SeaweedFS creates the bucket at the first upload.
  storage:
    image: chrislusf/seaweedfs:4.18
    command: server -s3
    environment:
      AWS_ACCESS_KEY_ID: dilo
      AWS_SECRET_ACCESS_KEY: ${S3_SECRET_ACCESS_KEY:?}
    volumes: ["storage:/data"]
    restart: unless-stopped

  # This image has no model. The large ones of kaldi-en and kaldi-es take no phrase list and need up to 16 GB.
  vosk-en: &vosk
    image: alphacep/kaldi-vosk-server
    command: python3 /opt/vosk-server/websocket/asr_server.py /model
    volumes: ["./models/en:/model:ro"]
    # vosk-server logs each phrase list, which holds the learner's words.
    logging:
      driver: none
    restart: unless-stopped

  vosk-es:
    <<: *vosk
    volumes: ["./models/es:/model:ro"]

  # Optional: see docs/language-model.md.
  chat:
    profiles: [language-model]
    image: ghcr.io/ggml-org/llama.cpp:server
    command: --model /models/chat.gguf --host 0.0.0.0 --port 8080 --jinja --parallel 4 --ctx-size 16384
    volumes: ["./models:/models:ro"]
    restart: unless-stopped

networks:
  default:
    ipam:
      config:
        - subnet: *subnet

volumes:
  certificates:
  postgres:
  redis:
  storage:
