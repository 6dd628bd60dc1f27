//! Splits regular from overtime minutes by workweek.

use jiff::{ToSpan, civil::Date};

use super::ledger::MemberDay;
use crate::values::DateRange;

#[derive(Clone, Copy, Debug)]
pub struct OvertimeRule {
    pub threshold_minutes: i32,
    /// ISO 8601 weekday: 1 is Monday.
    pub workweek_start_day: i16,
}

impl OvertimeRule {
    pub fn get_workweek(self, date: Date) -> DateRange {
        let weekday = i16::from(date.weekday().to_monday_one_offset());
        let from = date - (weekday - self.workweek_start_day).rem_euclid(7).days();
        DateRange {
            from,
            to: from + 6.days(),
        }
    }

    fn share_workweek(self, first: &MemberDay, second: &MemberDay) -> bool {
        first.member_id == second.member_id
            && self.get_workweek(first.get_work_date()) == self.get_workweek(second.get_work_date())
    }

    /// Sets `overtime_minutes` of the unlocked days. `days` holds whole workweeks, sorted by
    /// member and work date.
    ///
    /// A locked day keeps its split, so its regular minutes count first. Time that is added before
    /// a locked day of the same workweek then carries the overtime that it causes.
    pub fn assign_overtime(self, days: &mut [MemberDay]) {
        for workweek in days.chunk_by_mut(|first, second| self.share_workweek(first, second)) {
            let locked_regular_minutes: i64 = workweek
                .iter()
                .filter(|day| day.locked)
                .map(|day| day.actual_minutes - day.overtime_minutes)
                .sum();
            let mut remaining_minutes =
                (i64::from(self.threshold_minutes) - locked_regular_minutes).max(0);
            for day in workweek.iter_mut().filter(|day| !day.locked) {
                let regular_minutes = day.actual_minutes.min(remaining_minutes);
                day.overtime_minutes = day.actual_minutes - regular_minutes;
                remaining_minutes -= regular_minutes;
            }
        }
    }
}

#[cfg(test)]
mod tests {
    use jiff::civil::date;
    use proptest::{collection::vec, prelude::*, test_runner::RngSeed};

    use super::*;

    const MONDAY: Date = date(2027, 6, 7);
    const RULE: OvertimeRule = OvertimeRule {
        threshold_minutes: 2400,
        workweek_start_day: 1,
    };

    /// Returns one member's consecutive days from [`MONDAY`] on, with their overtime assigned.
    fn create_days(rule: OvertimeRule, daily_minutes: &[i64]) -> Vec<MemberDay> {
        let mut days: Vec<_> = MONDAY
            .series(1.day())
            .zip(daily_minutes)
            .map(|(accounting_date, &actual_minutes)| MemberDay {
                accounting_date,
                actual_minutes,
                ..MemberDay::default()
            })
            .collect();
        rule.assign_overtime(&mut days);
        days
    }

    fn list_overtime(days: &[MemberDay]) -> Vec<i64> {
        days.iter().map(|day| day.overtime_minutes).collect()
    }

    #[test]
    fn minutes_up_to_the_threshold_are_regular() {
        let days = create_days(RULE, &[1200, 1200, 1]);

        assert_eq!(list_overtime(&days), [0, 0, 1]);
    }

    #[test]
    fn count_restarts_on_the_first_day_of_the_workweek() {
        let rule = OvertimeRule {
            workweek_start_day: 4,
            ..RULE
        };

        let days = create_days(rule, &[1000, 1000, 1000, 1000]);

        assert_eq!(list_overtime(&days), [0, 0, 600, 0]);
    }

    proptest! {
        #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(1), failure_persistence: None, ..ProptestConfig::default() })]

        #[test]
        fn overtime_of_a_workweek_is_its_excess_over_the_threshold(daily_minutes in vec(0..900_i64, 7)) {
            let days = create_days(RULE, &daily_minutes);

            let excess_minutes = (daily_minutes.iter().sum::<i64>() - 2400).max(0);
            prop_assert_eq!(list_overtime(&days).iter().sum::<i64>(), excess_minutes);
        }

        #[test]
        fn locking_any_days_changes_no_split(
            daily_minutes in vec(0..900_i64, 14),
            locks in vec(any::<bool>(), 14),
        ) {
            let mut days = create_days(RULE, &daily_minutes);
            let expected = list_overtime(&days);

            days.iter_mut().zip(locks).for_each(|(day, locked)| day.locked = locked);
            RULE.assign_overtime(&mut days);

            prop_assert_eq!(list_overtime(&days), expected);
        }
    }
}
