#!/usr/bin/env bash
# Fuzzes openapi.json against a dev server with a temporary database. Arguments go to
# `schemathesis run`. See docs/development.md.
set -euo pipefail
directory=$(cd "$(dirname "$0")" && pwd)
server_directory=$directory/../..

[ -d "$directory/.venv" ] || python3 -m venv "$directory/.venv"
"$directory/.venv/bin/pip" install --quiet --disable-pip-version-check -r "$directory/requirements.txt"
(cd "$server_directory" && cargo build --workspace)

server_url=${DATABASE_URL:-postgres://postgres@localhost:5432/crewpin_dev}
database_name=crewpin_schemathesis_$$
replace_database() { sed -E "s#(://[^/]*)/[^?]*#\1/$1#" <<<"$server_url"; }

# Schemathesis and Hypothesis write their caches into the working directory.
working_directory=$(mktemp -d)
cd "$working_directory"
DATABASE_URL=$(replace_database "$database_name") PORT=0 NO_COLOR=1 RUST_LOG=warn,crewpin_dev=info \
  "$server_directory/target/debug/crewpin-dev" --no-scheduler --now 2027-06-12T20:48:00Z >server.log 2>&1 &
server_pid=$!

clean_up() {
  kill "$server_pid" && wait "$server_pid" || cat server.log
  grep -E 'ERROR|panicked' server.log || true
  psql --quiet "$(replace_database postgres)" -c "DROP DATABASE IF EXISTS $database_name WITH (FORCE)"
  rm -r "$working_directory"
}
trap clean_up EXIT

until base_url=$(grep -so 'http://127.0.0.1:[0-9]*' server.log); do
  kill -0 "$server_pid"
  sleep 0.2
done

CREWPIN_URL=$base_url SCHEMATHESIS_HOOKS=$directory/hooks.py no_proxy=127.0.0.1 \
  "$directory/.venv/bin/schemathesis" run "$server_directory/openapi.json" --url "$base_url" \
  --checks not_a_server_error,status_code_conformance,content_type_conformance,response_schema_conformance \
  --exclude-path /events --phases examples,coverage,fuzzing --max-time 180 \
  --generation-database none --suppress-health-check all --continue-on-failure --warnings off "$@"
