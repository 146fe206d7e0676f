# Sourced by .ci/run: starts PostgreSQL and SeaweedFS on loopback, and stops them on exit.

services=$(mktemp -d)
chmod 755 "$services"
tools=${XDG_CACHE_HOME:-$HOME/.cache}/vehicle-recovery-driver

free_port() {
  # SeaweedFS also takes each of its ports plus 10000, so these stay below the range given to clients.
  node -e 'const s = net.createServer().on("error", () => listen()).on("listening", () => { console.log(String(s.address().port)); s.close(); });
    const listen = () => s.listen(10000 + Math.floor(Math.random() * 10000), "127.0.0.1"); listen();'
}

# PostgreSQL refuses to run as root.
unprivileged() {
  if [ "$(id -u)" = 0 ]; then (cd / && runuser -u nobody -- "$@"); else "$@"; fi
}

start_postgres() {
  if ! ls /usr/lib/postgresql/*/bin/initdb >/dev/null 2>&1; then
    apt-get update -qq && DEBIAN_FRONTEND=noninteractive apt-get install -y -qq postgresql
  fi
  postgres_bin=$(ls -d /usr/lib/postgresql/*/bin | sort -V | tail -n 1)
  local port
  port=$(free_port)
  mkdir -m 777 "$services/postgres"
  unprivileged "$postgres_bin/initdb" -D "$services/postgres/data" -U postgres -A trust -E UTF8 >/dev/null
  unprivileged "$postgres_bin/pg_ctl" -D "$services/postgres/data" -l "$services/postgres/log" -w start \
    -o "-p $port -k $services/postgres -c listen_addresses=127.0.0.1 -c max_connections=300" >/dev/null
  export TEST_DATABASE_URL=postgres://postgres@127.0.0.1:$port/postgres
}

start_seaweedfs() {
  local weed=$tools/seaweedfs/bin/weed master s3
  [ -x "$weed" ] || micromamba create -y -q -p "$tools/seaweedfs" -c conda-forge seaweedfs
  master=$(free_port)
  s3=$(free_port)
  mkdir "$services/seaweedfs"
  cat >"$services/s3.json" <<'JSON'
{ "identities": [{ "name": "test", "actions": ["Admin", "Read", "Write", "List"],
  "credentials": [{ "accessKey": "test-access", "secretKey": "test-secret" }] }] }
JSON
  "$weed" server -dir="$services/seaweedfs" -ip=127.0.0.1 -ip.bind=127.0.0.1 -master.telemetry=false \
    -master.port="$master" -master.volumeSizeLimitMB=64 -volume.port="$(free_port)" -filer.port="$(free_port)" \
    -s3 -s3.port.iceberg=0 -s3.port="$s3" -s3.config="$services/s3.json" >"$services/seaweedfs.log" 2>&1 &
  seaweedfs_pid=$!
  disown
  export TEST_S3_ENDPOINT=http://127.0.0.1:$s3
  curl -fsS -o /dev/null --retry 60 --retry-delay 1 --retry-all-errors -X PUT \
    --aws-sigv4 aws:amz:us-east-1:s3 --user test-access:test-secret \
    -H "x-amz-content-sha256: UNSIGNED-PAYLOAD" "$TEST_S3_ENDPOINT/photos" 2>>"$services/seaweedfs.log" ||
    { tail -n 30 "$services/seaweedfs.log"; return 1; }
}

stop_services() {
  [ -z "${seaweedfs_pid:-}" ] || kill -9 "$seaweedfs_pid" || true
  [ -z "${TEST_DATABASE_URL:-}" ] || unprivileged "$postgres_bin/pg_ctl" -D "$services/postgres/data" -m immediate stop >/dev/null || true
  rm -rf "$services"
}
trap stop_services EXIT
