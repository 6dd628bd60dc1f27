//! Integration tests: the HTTP API on loopback, with a database for each test.

#![expect(clippy::unwrap_used, reason = "a failed unwrap fails the test")]

mod access;
mod account;
mod attention;
mod auth;
mod availability;
mod bookings;
mod calendar;
mod cancellation;
mod contention;
mod imports;
mod invites;
mod limits;
mod members;
mod messaging;
mod notifications;
mod openapi;
mod organizations;
mod payroll;
mod process;
mod shifts;
mod staffing;
mod support;
mod timesheets;
