#!/usr/bin/env bash
# Installs Daybake into an empty folder, with whichever Node is on the PATH, and tries it there.
# It takes the tarball of `npm pack`, or else what is named, such as git+file://$PWD.
set -euo pipefail
checkout=$(cd "$(dirname "$0")/.." && pwd)
folder=$(mktemp -d)
server=
trap '[ -z "$server" ] || kill "$server"; wait; rm -rf "$folder"' EXIT
trap 'echo "Line $LINENO failed: $BASH_COMMAND" >&2; cat "$folder"/*.log >&2' ERR

package=${1:-$folder/$(cd "$checkout" && npm pack --silent --pack-destination "$folder")}
cd "$folder"
echo '{}' >package.json
npm install --no-audit --no-fund --prefer-offline "$package" >install.log 2>&1
test -z "$(find node_modules -maxdepth 1 -name '*expo' -o -maxdepth 1 -name 'react*')"
daybake=$folder/node_modules/.bin/daybake
unset DAYBAKE_DATA DATABASE_URL
export PORT=0

# Starts `serve` or `demo`, and fetches the web app with its script.
start() {
  "$daybake" "$1" >"$1.log" 2>&1 &
  server=$!
  until url=$(grep -m1 -o 'http://127[0-9.:]*' "$1.log"); do kill -0 "$server"; sleep 0.2; done
  curl -fsS "$url/health" "$url/openapi.json" >/dev/null
  script=$(curl -fsSL "$url" | grep -o '/app/_expo/[^"]*\.js' | tail -n 1)
  curl -fsS -o /dev/null "$url$script"
}
stop() {
  kill "$server"
  wait "$server"
  server=
}

start serve
store=$("$daybake" store create --name Bakery --owner owner@example.com --timezone Europe/Paris \
  --lat 48.86 --lon 2.35 --currency EUR --country FR)
{
  echo date,item,quantity,total
  for day in $(seq -w 1 28); do echo "2026-02-$day,Bun,20,30.00"; done
} >sales.csv
"$daybake" import sales.csv --store "$store" >import.log 2>&1
"$daybake" sheet --store "$store" --date 2026-03-01 --json >sheet.log
grep -q '"name":"Bun"' sheet.log
"$daybake" backup all.backup >backup.log 2>&1
stop
DAYBAKE_DATA=restored "$daybake" restore all.backup >restore.log 2>&1
DAYBAKE_DATA=restored "$daybake" sheet --store "$store" --date 2026-03-01 --json | cmp - sheet.log

start demo
stop
echo "The package works: $package"
