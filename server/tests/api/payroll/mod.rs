//! Pay periods, payroll and reports.

mod agreement;
mod deferred_overtime;
mod exports;
mod fixture;
mod lock_races;
mod locks;
mod overtime;
mod pay;
mod periods;
mod reports;
