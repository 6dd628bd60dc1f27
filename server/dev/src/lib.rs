//! Development tooling: fakes, the `/dev` routes and demo data. The release binary links none of it.

pub mod demo;
pub mod fakes;
pub mod routes;

/// The database of `npm run dev` when `DATABASE_URL` is not set. Tests use its server.
pub const DEFAULT_DATABASE_URL: &str = "postgres://postgres@localhost:5432/crewpin_dev";
pub const JWT_SECRET: &str = "development-secret-that-no-release-uses";
