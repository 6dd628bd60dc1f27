"""Signs Schemathesis in as the demo owner, and replaces generated values with real ones.

A random id ends at 404 and a random date at 400, before the handler's rules run. So three of four
well-formed values are replaced. The choice depends only on the value, so a case can be replayed.
"""

import atexit
import os
import re
import uuid
import zlib
from collections import Counter
from datetime import datetime, timedelta

import requests
import schemathesis

BASE_URL = os.environ["CREWPIN_URL"]
OWNER_EMAIL = "dana@example.test"
NOW = datetime.fromisoformat("2027-06-12T20:48:00")
SESSION_ENDING_OPERATIONS = {"POST /auth/sign-out", "DELETE /me", "DELETE /organization"}

OWN_SHIFT_ACTIONS = {"check-in", "check-out", "confirm", "decline"}
POSITION = {"lat": 0, "lng": 0, "accuracy": 10}
CSV_PREFIX = (
    "externalId,clientName,locationName,startsAt,endsAt\n"
    "B-1,Kim party,Pier 9,2027-08-07 17:00,2027-08-07 23:00\n"
    "B-2,Lee party,Pier 9,2027-08-08 17:00,"
)

UUID_PATTERN = re.compile(r"[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}", re.IGNORECASE)
DATE_PATTERN = re.compile(r"\d{4}-\d\d-\d\d")


def call_api(method: str, path: str, headers: dict[str, str], body: dict | None = None) -> dict:
    response = requests.request(method, BASE_URL + path, headers=headers, json=body, timeout=60)
    response.raise_for_status()
    return response.json() if response.content else {}


def sign_in(email: str) -> dict[str, str]:
    call_api("POST", "/auth/code", {}, {"identifier": email})
    code = call_api("GET", f"/dev/messages?to={email}", {})["items"][0]["body"][:6]
    session = call_api("POST", "/auth/verify", {}, {"identifier": email, "code": code})
    return {"Authorization": f"Bearer {session['token']}"}


def sign_in_demo_owner() -> dict[str, str]:
    headers = sign_in(OWNER_EMAIL)
    membership = call_api("GET", "/me", headers)["memberships"][0]
    return {**headers, "X-Organization-Id": membership["organizationId"]}


def sign_in_new_user(has_organization: bool) -> dict[str, str]:
    headers = sign_in(f"{uuid.uuid4()}@example.test")
    if has_organization:
        call_api(
            "POST",
            "/organizations",
            headers,
            {"name": "Temporary", "timezone": "UTC", "currency": "USD"},
        )
    return headers


def load_ids(headers: dict[str, str]) -> dict[str, list[str]]:
    """Returns real ids, by the first segment of a path or by the name of a field."""

    def load_items(path: str) -> list[dict]:
        return call_api("GET", path, headers)["items"]

    def list_ids(resources: list[dict]) -> list[str]:
        return [resource["id"] for resource in resources]

    members = load_items("/members")
    bookings = load_items("/bookings?limit=20")
    rows = load_items("/timesheets?from=2027-06-01&to=2027-06-30&limit=20")
    invite = {
        "identifier": "invitee@example.test",
        "displayName": "Invitee",
        "role": "crew",
        "hourlyRateMinor": 0,
    }

    # Without the owner, whom a case could deactivate.
    member_ids = list_ids([member for member in members if member["role"] != "owner"])
    location_ids = list_ids(load_items("/locations"))
    shift_ids = [row["shiftId"] for row in rows]
    shift_ids += [shift["shiftId"] for booking in bookings for shift in booking["crew"]]
    return {
        **dict.fromkeys(["members", "memberId"], member_ids),
        **dict.fromkeys(["locations", "locationId", "locationIds"], location_ids),
        **dict.fromkeys(["bookings", "bookingId"], list_ids(bookings)),
        **dict.fromkeys(["shifts", "shiftId", "timesheets"], shift_ids),
        "time-entries": list_ids([row["timeEntry"] for row in rows if row["timeEntry"]]),
        "payperiods": list_ids(load_items("/payperiods")),
        "invites": list_ids([call_api("POST", "/members", headers, invite)]),
    }


OWNER_HEADERS = sign_in_demo_owner()
REAL_IDS = load_ids(OWNER_HEADERS)
VALID_TEXTS = {
    "identifier": [f"member{index}@example.test" for index in range(50)] + ["+12125550142"],
    "timezone": ["America/New_York", "Pacific/Kiritimati", "UTC"],
    "currency": ["USD", "JPY", "KWD"],
    "month": ["2027-06-01", "2027-07-01", "2099-12-01"],
}


SUCCESS_COUNTS: Counter[str] = Counter()


def compute_hash(value: object) -> int:
    return zlib.crc32(ascii(value).encode())


def replace_text(name: str, text: str) -> str:
    number, remainder = divmod(compute_hash(text), 4)
    if remainder == 0:
        return text
    choices = REAL_IDS.get(name) if UUID_PATTERN.fullmatch(text) else VALID_TEXTS.get(name)
    if choices:
        return choices[number % len(choices)]
    if not DATE_PATTERN.match(text):
        return text
    # A start falls in the 3 days before `NOW`, and an end is usually later than its start.
    is_end = name in {"to", "endsAt", "checkOutAt"}
    instant = NOW - timedelta(minutes=number % (3 * 24 * 60)) + timedelta(days=2 if is_end else 0)
    return f"{instant:%F}" if DATE_PATTERN.fullmatch(text) else f"{instant:%FT%TZ}"


def replace_values(name: str, value: object) -> object:
    if isinstance(value, dict):
        return {key: replace_values(key, item) for key, item in value.items()}
    if isinstance(value, list):
        return [replace_values(name, item) for item in value]
    return replace_text(name, value) if isinstance(value, str) else value


def prepare_own_shift(case: schemathesis.Case, action: str) -> dict[str, str]:
    """Gives the case a new owner's shift that starts in 5 minutes, and returns their headers."""
    headers = sign_in_new_user(has_organization=True)
    shift = call_api(
        "POST",
        "/shifts",
        headers,
        {
            "memberId": call_api("GET", "/me", headers)["memberships"][0]["memberId"],
            "locationId": call_api("POST", "/locations", headers, {"name": "Pier", **POSITION})[
                "id"
            ],
            "startsAt": f"{NOW + timedelta(minutes=5):%FT%TZ}",
            "endsAt": f"{NOW + timedelta(hours=1):%FT%TZ}",
        },
    )
    if action == "check-out":
        call_api("POST", f"/shifts/{shift['id']}/check-in", headers, POSITION)
    case.path_parameters["id"] = shift["id"]
    return headers


def prepare_case(case: schemathesis.Case) -> dict[str, str]:
    """Creates what earlier cases can have used up or revoked, and returns the headers to send."""
    label, path = case.operation.label, case.operation.path
    action = path.rpartition("/")[2]
    if label in SESSION_ENDING_OPERATIONS:
        return sign_in_new_user(has_organization=label == "DELETE /organization")
    if action in OWN_SHIFT_ACTIONS:
        return prepare_own_shift(case, action)
    if path == "/import/bookings":
        import_key = call_api("POST", "/organization/import-key", OWNER_HEADERS)["importKey"]
        return {"Authorization": f"Bearer {import_key}"}
    if path.startswith("/staff/proposals/{id}"):
        proposals = call_api("POST", "/staff/proposals", OWNER_HEADERS)["proposals"]
        if proposals:
            case.path_parameters["id"] = proposals[0]["id"]
    elif action == "shifts.ics" and compute_hash(case.path_parameters) % 2:
        feed = call_api("POST", "/calendar-feed", OWNER_HEADERS)
        case.path_parameters["token"] = feed["path"].split("/")[2]
    elif case.media_type == "text/csv" and compute_hash(case.body) % 2:
        case.body = f"{CSV_PREFIX}{case.body}"
    return OWNER_HEADERS


@schemathesis.hook
def before_call(context: schemathesis.HookContext, case: schemathesis.Case, kwargs: dict) -> None:
    resource = case.operation.path.split("/")[1]
    case.path_parameters = {
        name: replace_values(resource if name == "id" else name, value)
        for name, value in case.path_parameters.items()
    }
    # A generated cursor is always refused.
    if compute_hash(case.query.get("cursor")) % 4:
        case.query.pop("cursor", None)
    case.query = replace_values("query", case.query)
    case.body = replace_values("body", case.body)
    case.headers.update(prepare_case(case))


@schemathesis.hook
def after_call(
    context: schemathesis.HookContext, case: schemathesis.Case, response: schemathesis.Response
) -> None:
    # Schemathesis also tries undocumented methods, and the dev server answers OPTIONS for CORS.
    if case.method.upper() == case.operation.method.upper():
        SUCCESS_COUNTS[case.operation.label] += response.status_code < 300


@atexit.register
def report_successes() -> None:
    labels = sorted(label for label, count in SUCCESS_COUNTS.items() if count == 0)
    print(
        f"{SUCCESS_COUNTS.total()} responses were 2xx. Operations without one:", *labels, sep="\n  "
    )
