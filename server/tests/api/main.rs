//! Integration tests: the HTTP API on loopback, with a database for each test.

#![expect(clippy::unwrap_used, reason = "a failed unwrap fails the test")]

mod auth;
mod availability;
mod openapi;
mod support;
