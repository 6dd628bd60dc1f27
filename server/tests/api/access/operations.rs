//! Every operation of the API, with the status that each caller must get.

/// Any 2xx status.
pub const OK: u16 = 200;

/// The index of a caller's status in [`Operation`].
#[derive(Clone, Copy)]
pub enum Column {
    NoToken,
    /// Has no shift.
    Crew,
    /// Manages only a location that has no data.
    Lead,
    /// Selects the organization, and has no active membership in it.
    NonMember,
    /// Selects their own organization.
    OtherOwner,
    /// The owner, after the trial.
    ExpiredOwner,
}

/// The request line, the statuses by [`Column`], and the body. `{name}` is a value of the fixture.
pub type Operation = (&'static str, [u16; 6], &'static str);

const POSITION: &str = r#"{"lat":40,"lng":-74,"accuracy":10}"#;
const RULES: &str =
    r#"{"rules":[{"weekday":6,"startTime":"00:00","endTime":"00:00","available":true}]}"#;
const CSV_FILE: &str = "externalId,clientName,locationName,startsAt,endsAt\n\
                        B-1,Kim party,Pier 9,2027-08-07 17:00,2027-08-07 23:00\n";

/// The rows run in this order, so an operation that removes something follows those that use it.
#[rustfmt::skip]
pub const OPERATIONS: &[Operation] = &[
    ("GET /health",                                             [OK,  OK,  OK,  OK,  OK,  OK ], ""),
    ("POST /auth/code",                                         [OK,  OK,  OK,  OK,  OK,  OK ], r#"{"identifier":"new@example.test"}"#),
    ("POST /auth/verify",                                       [OK,  OK,  OK,  OK,  OK,  OK ], r#"{"identifier":"{sign_in_email}","code":"{sign_in_code}"}"#),
    ("GET /calendar/{calendar_token}/shifts.ics",               [OK,  OK,  OK,  OK,  OK,  OK ], ""),
    ("POST /import/bookings",                                   [401, 401, 401, 401, 401, 401], r#"{"externalId":"B-2","clientName":"Kim party","locationName":"Pier 9","startsAt":"2027-08-14T21:00:00Z","endsAt":"2027-08-14T23:00:00Z"}"#),

    ("POST /auth/renew",                                        [401, OK,  OK,  OK,  OK,  OK ], ""),
    ("GET /currencies",                                         [401, OK,  OK,  OK,  OK,  OK ], ""),
    ("GET /timezones",                                          [401, OK,  OK,  OK,  OK,  OK ], ""),
    ("GET /me",                                                 [401, OK,  OK,  OK,  OK,  OK ], ""),
    ("PATCH /me",                                               [401, OK,  OK,  OK,  OK,  OK ], r#"{"notificationsEnabled":false}"#),
    ("POST /me/devices",                                        [401, OK,  OK,  OK,  OK,  OK ], r#"{"token":"push-token","platform":"ios"}"#),
    ("POST /me/devices/unregister",                             [401, OK,  OK,  OK,  OK,  OK ], r#"{"token":"push-token"}"#),
    ("POST /me/identifiers",                                    [401, OK,  OK,  OK,  OK,  OK ], r#"{"identifier":"{added_email}","code":"{added_code}"}"#),
    ("DELETE /me/identifiers/{owner_identifier}",               [401, 404, 404, 404, 404, OK ], ""),
    ("POST /invites/{owner_invite}/accept",                     [401, 404, 404, 404, 404, OK ], ""),

    ("PATCH /me/membership",                                    [401, OK,  OK,  403, OK,  OK ], r#"{"displayName":"Sam Lee"}"#),
    ("GET /availability",                                       [401, OK,  OK,  403, OK,  OK ], ""),
    ("PUT /availability",                                       [401, OK,  OK,  403, OK,  OK ], RULES),
    ("GET /calendar-feed",                                      [401, OK,  OK,  403, OK,  OK ], ""),
    ("POST /calendar-feed",                                     [401, OK,  OK,  403, OK,  OK ], ""),
    ("DELETE /calendar-feed",                                   [401, OK,  OK,  403, OK,  OK ], ""),
    ("GET /notifications",                                      [401, OK,  OK,  403, OK,  OK ], ""),
    ("GET /notifications/unread-count",                         [401, OK,  OK,  403, OK,  OK ], ""),
    ("POST /notifications/read",                                [401, OK,  OK,  403, OK,  OK ], ""),
    ("GET /events",                                             [401, OK,  OK,  403, OK,  OK ], ""),

    ("GET /billing/status",                                     [401, OK,  OK,  403, OK,  OK ], ""),
    ("GET /organization",                                       [401, OK,  OK,  403, OK,  OK ], ""),
    ("PATCH /organization",                                     [401, 403, 403, 403, OK,  402], r#"{"setupMinutes":15}"#),
    ("GET /organization/setup",                                 [401, 403, 403, 403, OK,  OK ], ""),
    ("GET /organization/import-key",                            [401, 403, 403, 403, OK,  OK ], ""),
    ("POST /organization/import-key",                           [401, 403, 403, 403, OK,  OK ], ""),
    ("GET /attention",                                          [401, 403, OK,  403, OK,  OK ], ""),
    ("GET /board",                                              [401, 403, OK,  403, OK,  OK ], ""),

    ("GET /members",                                            [401, 403, OK,  403, OK,  OK ], ""),
    ("POST /members",                                           [401, 403, 403, 403, OK,  402], r#"{"identifier":"kai@example.test","displayName":"Kai Wu","role":"crew","hourlyRateMinor":2000}"#),
    ("GET /members/{member}",                                   [401, 404, 404, 403, 404, OK ], ""),
    ("PATCH /members/{member}",                                 [401, 403, 403, 403, 404, 402], r#"{"hourlyRateMinor":2500}"#),
    ("GET /members/{member}/availability",                      [401, 403, 404, 403, 404, OK ], ""),
    ("PUT /members/{member}/availability",                      [401, 403, 403, 403, 404, 402], RULES),
    ("GET /members/{member}/reliability",                       [401, 404, 404, 403, 404, OK ], ""),
    ("POST /invites/{invite}/resend",                           [401, 403, 403, 403, 404, 402], ""),
    ("DELETE /invites/{invite}",                                [401, 403, 403, 403, 404, 402], ""),

    ("GET /locations",                                          [401, 403, OK,  403, OK,  OK ], ""),
    ("POST /locations",                                         [401, 403, 403, 403, OK,  402], r#"{"name":"Rose Hall"}"#),
    ("GET /locations/{location}",                               [401, 403, 404, 403, 404, OK ], ""),
    ("PATCH /locations/{location}",                             [401, 403, 403, 403, 404, 402], r#"{"radiusM":200}"#),
    ("DELETE /locations/{unused_location}",                     [401, 403, 403, 403, 404, 402], ""),

    ("GET /bookings",                                           [401, 403, OK,  403, OK,  OK ], ""),
    ("GET /bookings/summary",                                   [401, 403, OK,  403, OK,  OK ], ""),
    ("POST /bookings",                                          [401, 403, 403, 403, 404, 402], r#"{"clientName":"Kim party","locationId":"{location}","startsAt":"2027-08-21T21:00:00Z","endsAt":"2027-08-21T23:00:00Z","priceMinor":100,"crewNeeded":1}"#),
    ("GET /bookings/{booking}",                                 [401, 403, 404, 403, 404, OK ], ""),
    ("PATCH /bookings/{booking}",                               [401, 403, 404, 403, 404, 402], r#"{"crewNotes":"Use the side door"}"#),
    ("GET /bookings/{booking}/candidates",                      [401, 403, 404, 403, 404, OK ], ""),
    ("GET /crew-options?bookingId={booking}",                   [401, 403, 404, 403, 404, OK ], ""),
    ("GET /bookings/import/template",                           [401, 403, 403, 403, OK,  OK ], ""),
    ("POST /bookings/import/columns",                           [401, 403, 403, 403, OK,  402], CSV_FILE),
    ("POST /bookings/import",                                   [401, 403, 403, 403, OK,  402], CSV_FILE),
    ("GET /imports",                                            [401, 403, 403, 403, OK,  OK ], ""),

    ("GET /staff/proposals",                                    [401, 403, 403, 403, OK,  OK ], ""),
    ("GET /staff/proposals/{proposal}/candidates",              [401, 403, 403, 403, 404, OK ], ""),
    ("PATCH /staff/proposals/{proposal}",                       [401, 403, 403, 403, 404, 402], r#"{"state":"rejected"}"#),
    ("POST /staff/proposals",                                   [401, 403, 403, 403, OK,  402], ""),
    ("POST /staff/proposals/accept",                            [401, 403, 403, 403, OK,  402], ""),
    ("POST /staff/proposals/approve",                           [401, 403, 403, 403, OK,  402], ""),

    ("GET /shifts?{range}",                                     [401, OK,  OK,  403, OK,  OK ], ""),
    ("GET /shifts/standalone",                                  [401, 403, OK,  403, OK,  OK ], ""),
    ("POST /shifts",                                            [401, 403, 404, 403, 404, 402], r#"{"bookingId":"{booking}","memberId":"{member}"}"#),
    ("GET /shifts/{worked_shift}",                              [401, 404, 404, 403, 404, OK ], ""),
    ("GET /shifts/{future_shift}/candidates",                   [401, 403, 404, 403, 404, OK ], ""),
    ("PATCH /shifts/{future_shift}",                            [401, 403, 404, 403, 404, 402], r#"{"contractedMinutes":45}"#),
    ("DELETE /shifts/{future_shift}",                           [401, 403, 404, 403, 404, 402], ""),
    ("POST /shifts/{no_show_shift}/excuse",                     [401, 403, 404, 403, 404, 402], ""),
    ("POST /shifts/{owner_future_shift}/confirm",               [401, 404, 404, 403, 404, 402], ""),
    ("POST /shifts/{owner_future_shift}/decline",               [401, 404, 404, 403, 404, 402], r#"{"reason":"Sick"}"#),
    ("POST /shifts/{owner_shift}/check-in",                     [401, 404, 404, 403, 404, OK ], POSITION),
    ("POST /shifts/{owner_shift}/check-out",                    [401, 404, 404, 403, 404, OK ], POSITION),

    ("GET /hours?{range}",                                      [401, OK,  OK,  403, OK,  OK ], ""),
    ("GET /timesheets?{range}",                                 [401, 403, OK,  403, OK,  OK ], ""),
    ("GET /timesheets.csv?{range}",                             [401, 403, OK,  403, OK,  OK ], ""),
    ("GET /timesheets/{worked_shift}",                          [401, 404, 404, 403, 404, OK ], ""),
    ("POST /timesheets/approve?{range}",                        [401, 403, OK,  403, OK,  402], ""),
    ("POST /time-entries",                                      [401, 403, 404, 403, 404, 402], r#"{"shiftId":"{unrecorded_shift}","checkInAt":"2027-06-10T14:00:00Z","checkOutAt":"2027-06-10T15:00:00Z","note":"Dead phone"}"#),
    ("PATCH /time-entries/{entry}",                             [401, 403, 404, 403, 404, 402], r#"{"checkOutAt":"2027-06-08T15:30:00Z","note":"Stayed late","version":2}"#),
    ("POST /time-entries/{entry}/approve",                      [401, 403, 404, 403, 404, 402], ""),

    ("GET /payperiods",                                         [401, OK,  OK,  403, OK,  OK ], ""),
    ("GET /payperiods/{period}/payroll",                        [401, 403, 403, 403, 404, OK ], ""),
    ("GET /payperiods/{period}/payroll.csv",                    [401, 403, 403, 403, 404, OK ], ""),
    ("GET /payperiods/{period}/gusto.csv",                      [401, 403, 403, 403, 404, OK ], ""),
    ("GET /payperiods/{period}/members/{member}/entries",       [401, 403, 403, 403, 404, OK ], ""),
    ("POST /payperiods/{period}/lock",                          [401, 403, 403, 403, 404, 402], ""),
    ("POST /payperiods/{period}/unlock",                        [401, 403, 403, 403, 404, 402], r#"{"note":"Missed an entry"}"#),
    ("GET /payperiods/{period}/history",                        [401, 403, 403, 403, 404, OK ], ""),
    ("GET /reports?{range}",                                    [401, 403, 403, 403, OK,  OK ], ""),
    ("GET /reports/bookings?{range}",                           [401, 403, 403, 403, OK,  OK ], ""),
    ("GET /reports/locations?{range}",                          [401, 403, 403, 403, OK,  OK ], ""),

    ("DELETE /organization",                                    [401, 403, 403, 403, OK,  OK ], ""),
    ("POST /auth/sign-out",                                     [401, OK,  OK,  OK,  OK,  OK ], ""),
    ("DELETE /me",                                              [401, OK,  OK,  OK,  OK,  OK ], ""),
    ("POST /organizations",                                     [401, OK,  OK,  OK,  OK,  OK ], r#"{"name":"Second Act","timezone":"UTC","currency":"USD"}"#),
];
