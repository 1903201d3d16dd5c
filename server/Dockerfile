FROM golang:1.26-bookworm AS build
WORKDIR /source
COPY go.mod go.sum ./
RUN go mod download
COPY . .
RUN CGO_ENABLED=0 go build -trimpath -o /dilo-server ./cmd/server

FROM debian:bookworm-slim
# Pico is in Debian's non-free component. espeak-ng speaks the other native languages.
RUN sed --in-place 's/^Components: main$/Components: main non-free/' /etc/apt/sources.list.d/debian.sources \
    && apt-get update \
    && apt-get install --yes --no-install-recommends ca-certificates curl espeak-ng libttspico-utils \
    && rm --recursive --force /var/lib/apt/lists/*
ENV TTS_COMMAND_EN="pico2wave -l en-US -w {output}" \
    TTS_COMMAND_ES="pico2wave -l es-ES -w {output}"
COPY --from=build /dilo-server /usr/local/bin/dilo-server
USER nobody
EXPOSE 8080
HEALTHCHECK CMD ["curl", "--fail", "--silent", "http://localhost:8080/healthz"]
ENTRYPOINT ["dilo-server"]
