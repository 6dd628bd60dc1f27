use jiff::Timestamp;

/// The only source of the current time. SQL receives it as a parameter.
pub trait Clock: Send + Sync {
    fn now(&self) -> Timestamp;
}

pub struct SystemClock;

impl Clock for SystemClock {
    #[expect(
        clippy::disallowed_methods,
        reason = "this is the one read of the system clock"
    )]
    fn now(&self) -> Timestamp {
        truncate_to_microseconds(Timestamp::now())
    }
}

/// PostgreSQL stores microseconds, so a truncated value compares equal after a round trip.
pub fn truncate_to_microseconds(timestamp: Timestamp) -> Timestamp {
    Timestamp::from_microsecond(timestamp.as_microsecond()).unwrap_or(timestamp)
}
