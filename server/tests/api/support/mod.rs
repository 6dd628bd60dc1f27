//! The test harness. Examples use America/New_York in 2027.

mod app;
mod client;
mod company;
mod database;
mod smtp;

pub use app::*;
pub use client::*;
pub use company::*;
pub use database::*;
pub use smtp::*;
