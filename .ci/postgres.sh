# Starts a throwaway PostgreSQL for the calling script, and names it in TEST_DATABASE_URL.
postgres_bin=$(printf '%s\n' /usr/lib/postgresql/*/bin | sort -V | tail -n 1)
postgres_data=$(mktemp -d)
postgres_port=$(node -e 'const s = net.createServer().listen(0, "127.0.0.1", () => {
  process.stdout.write(String(s.address().port)); s.close(); })')

# PostgreSQL refuses to run as root.
as_postgres() {
  if [ "$(id -u)" = 0 ]; then (cd / && runuser -u postgres -- "$@"); else "$@"; fi
}
start_postgres() {
  as_postgres "$postgres_bin/pg_ctl" -D "$postgres_data" -l "$postgres_data/log" -s start \
    -o "-h 127.0.0.1 -p $postgres_port -k $postgres_data -c max_connections=200"
}
# The mode is `fast`, as in an upgrade, or `immediate`, as in a crash.
stop_postgres() {
  as_postgres "$postgres_bin/pg_ctl" -D "$postgres_data" -s -m "$1" stop
}

if [ "$(id -u)" = 0 ]; then chown postgres "$postgres_data"; fi
as_postgres "$postgres_bin/initdb" -D "$postgres_data" -U postgres -A trust -E UTF8 >/dev/null
start_postgres
trap 'stop_postgres immediate; rm -rf "$postgres_data"' EXIT
export TEST_DATABASE_URL="postgres://postgres@127.0.0.1:$postgres_port/postgres"
