//! The test harness. Examples use America/New_York in 2027.

mod app;
mod client;
mod company;
mod database;
mod events;
mod monitor;
mod polling;
mod smtp;

pub use app::*;
pub use client::*;
pub use company::*;
pub use database::*;
pub use events::*;
pub use monitor::*;
pub use polling::*;
pub use smtp::*;
