//! Expands a member's rules into the instants at which they can work.

use std::ops::Range;

use itertools::Itertools;
use jiff::{
    Timestamp, ToSpan,
    civil::{Date, DateTime},
    tz::{AmbiguousOffset, TimeZone},
};

use super::{AvailabilityRule, RuleDay};
use crate::{error::ApiResult, time_zones::get_local_date};

type Interval = Range<Timestamp>;

/// Half-open intervals in ascending order. No two overlap or touch.
#[derive(Clone, Debug, Default, PartialEq, Eq)]
pub struct AvailableIntervals(Vec<Interval>);

impl AvailableIntervals {
    /// Returns the parts of `range` that `rules` make available, read as local times in
    /// `time_zone`. A rule with `available: false` wins over any other.
    pub fn compute(
        rules: &[AvailabilityRule],
        time_zone: &TimeZone,
        range: Interval,
    ) -> ApiResult<Self> {
        // An overnight rule of the previous day can reach into the range.
        let first_date = get_local_date(range.start, time_zone).yesterday()?;
        let last_date = get_local_date(range.end, time_zone);

        let (mut available, mut unavailable) = (Vec::new(), Vec::new());
        for rule in rules {
            let intervals = if rule.available {
                &mut available
            } else {
                &mut unavailable
            };
            for date in list_rule_dates(rule.day, first_date, last_date) {
                let interval = resolve_rule(rule, date, time_zone)?;
                intervals.push(interval.start.max(range.start)..interval.end.min(range.end));
            }
        }
        Ok(Self(subtract_intervals(
            merge_intervals(available),
            &merge_intervals(unavailable),
        )))
    }

    /// Returns whether all of `window` is available, in logarithmic time.
    pub fn covers(&self, window: Interval) -> bool {
        let index = self.0.partition_point(|interval| interval.end < window.end);
        self.0
            .get(index)
            .is_some_and(|interval| interval.start <= window.start)
    }

    pub fn as_slice(&self) -> &[Interval] {
        &self.0
    }
}

fn list_rule_dates(day: RuleDay, first_date: Date, last_date: Date) -> Vec<Date> {
    match day {
        RuleDay::Date(date) if (first_date..=last_date).contains(&date) => vec![date],
        RuleDay::Date(_) => Vec::new(),
        RuleDay::Weekday(weekday) => {
            let first_weekday = i16::from(first_date.weekday().to_monday_one_offset());
            (first_date + (weekday - first_weekday).rem_euclid(7).days())
                .series(1.week())
                .take_while(|&date| date <= last_date)
                .collect()
        }
    }
}

fn resolve_rule(rule: &AvailabilityRule, date: Date, time_zone: &TimeZone) -> ApiResult<Interval> {
    let end_date = if rule.end_time > rule.start_time {
        date
    } else {
        date.tomorrow()?
    };
    let start = resolve_local_time(date.to_datetime(rule.start_time), time_zone)?;
    let end = resolve_local_time(end_date.to_datetime(rule.end_time), time_zone)?;
    Ok(start..end)
}

/// Returns the first instant at which the clock shows `local_time` or later. Starts and ends
/// resolve alike, so adjacent ranges stay adjacent across a clock change.
fn resolve_local_time(local_time: DateTime, time_zone: &TimeZone) -> ApiResult<Timestamp> {
    let candidates = time_zone.to_ambiguous_timestamp(local_time);
    let is_skipped = matches!(candidates.offset(), AmbiguousOffset::Gap { .. });
    let earlier = candidates.earlier()?;
    if is_skipped && let Some(transition) = time_zone.following(earlier).next() {
        return Ok(transition.timestamp());
    }
    Ok(earlier)
}

fn merge_intervals(intervals: Vec<Interval>) -> Vec<Interval> {
    intervals
        .into_iter()
        .filter(|interval| !interval.is_empty())
        .sorted_by_key(|interval| interval.start)
        .coalesce(|previous, next| {
            if next.start <= previous.end {
                Ok(previous.start..previous.end.max(next.end))
            } else {
                Err((previous, next))
            }
        })
        .collect()
}

/// Both arguments are results of [`merge_intervals`].
fn subtract_intervals(intervals: Vec<Interval>, exclusions: &[Interval]) -> Vec<Interval> {
    let mut remainders = Vec::new();
    for Range { mut start, end } in intervals {
        let first_index = exclusions.partition_point(|exclusion| exclusion.end <= start);
        for exclusion in exclusions[first_index..]
            .iter()
            .take_while(|exclusion| exclusion.start < end)
        {
            remainders.push(start..exclusion.start);
            start = exclusion.end;
        }
        remainders.push(start..end);
    }
    remainders.retain(|interval| !interval.is_empty());
    remainders
}

#[cfg(test)]
mod tests {
    use jiff::civil::date;

    use super::*;
    use crate::time_zones::get_time_zone;

    const SATURDAY: RuleDay = RuleDay::Weekday(6);
    const SUNDAY: RuleDay = RuleDay::Weekday(7);

    fn allow_range(day: RuleDay, start_time: &str, end_time: &str) -> AvailabilityRule {
        AvailabilityRule {
            day,
            start_time: start_time.parse().unwrap(),
            end_time: end_time.parse().unwrap(),
            available: true,
        }
    }

    fn block_range(day: RuleDay, start_time: &str, end_time: &str) -> AvailabilityRule {
        AvailabilityRule {
            available: false,
            ..allow_range(day, start_time, end_time)
        }
    }

    fn parse_window(start: &str, end: &str) -> Interval {
        let time_zone = get_time_zone("America/New_York").unwrap();
        let parse = |text: &str| time_zone.to_timestamp(text.parse().unwrap()).unwrap();
        parse(start)..parse(end)
    }

    fn compute_intervals(rules: &[AvailabilityRule], range: Interval) -> AvailableIntervals {
        let time_zone = get_time_zone("America/New_York").unwrap();
        AvailableIntervals::compute(rules, &time_zone, range).unwrap()
    }

    fn is_covered(rules: &[AvailabilityRule], start: &str, end: &str) -> bool {
        compute_intervals(rules, parse_window("2027-01-01", "2028-01-01"))
            .covers(parse_window(start, end))
    }

    fn count_available_minutes(rules: &[AvailabilityRule], start: &str, end: &str) -> i64 {
        compute_intervals(rules, parse_window(start, end))
            .as_slice()
            .iter()
            .map(|interval| interval.end.duration_since(interval.start).as_mins())
            .sum()
    }

    #[test]
    fn no_rules_cover_nothing() {
        assert!(!is_covered(&[], "2027-06-12 17:00", "2027-06-12 18:00"));
    }

    #[test]
    fn range_covers_exactly_its_bounds() {
        let rules = [allow_range(SATURDAY, "09:00", "17:00")];

        assert!(is_covered(&rules, "2027-06-12 09:00", "2027-06-12 17:00"));
        assert!(!is_covered(&rules, "2027-06-12 08:59", "2027-06-12 17:00"));
        assert!(!is_covered(&rules, "2027-06-12 09:00", "2027-06-12 17:01"));
    }

    #[test]
    fn overnight_range_reaches_into_a_query_that_starts_the_next_day() {
        let rules = [allow_range(SATURDAY, "18:00", "02:00")];

        let intervals = compute_intervals(&rules, parse_window("2027-06-13", "2027-06-14"));

        let expected = parse_window("2027-06-13 00:00", "2027-06-13 02:00");
        assert_eq!(intervals.as_slice(), [expected]);
    }

    #[test]
    fn adjacent_all_day_ranges_join() {
        let rules = [SATURDAY, SUNDAY].map(|day| allow_range(day, "00:00", "00:00"));

        assert!(is_covered(&rules, "2027-06-12 00:00", "2027-06-14 00:00"));
    }

    #[test]
    fn window_across_a_gap_between_ranges_is_not_covered() {
        let rules = [
            allow_range(SATURDAY, "09:00", "12:00"),
            allow_range(SATURDAY, "12:01", "17:00"),
        ];

        assert!(!is_covered(&rules, "2027-06-12 11:00", "2027-06-12 13:00"));
    }

    #[test]
    fn unavailable_weekday_cuts_an_overnight_range() {
        let rules = [
            allow_range(SATURDAY, "18:00", "02:00"),
            block_range(SUNDAY, "00:00", "00:00"),
        ];

        assert!(!is_covered(&rules, "2027-06-12 21:00", "2027-06-13 01:00"));
        assert!(is_covered(&rules, "2027-06-12 21:00", "2027-06-13 00:00"));
    }

    #[test]
    fn unavailable_date_affects_only_that_date() {
        let rules = [
            allow_range(SATURDAY, "00:00", "00:00"),
            block_range(RuleDay::Date(date(2027, 6, 12)), "00:00", "00:00"),
        ];

        assert!(!is_covered(&rules, "2027-06-12 17:00", "2027-06-12 18:00"));
        assert!(is_covered(&rules, "2027-06-19 17:00", "2027-06-19 18:00"));
    }

    #[test]
    fn unavailable_range_splits_an_available_date() {
        let rules = [
            allow_range(RuleDay::Date(date(2027, 6, 12)), "09:00", "17:00"),
            block_range(SATURDAY, "12:00", "13:00"),
        ];

        let intervals = compute_intervals(&rules, parse_window("2027-06-01", "2027-07-01"));

        let expected = [
            parse_window("2027-06-12 09:00", "2027-06-12 12:00"),
            parse_window("2027-06-12 13:00", "2027-06-12 17:00"),
        ];
        assert_eq!(intervals.as_slice(), expected);
    }

    #[test]
    fn overnight_range_follows_the_clock_changes() {
        let rules = [allow_range(SATURDAY, "22:00", "04:00")];

        assert_eq!(
            count_available_minutes(&rules, "2027-03-13", "2027-03-15"),
            300
        );
        assert_eq!(
            count_available_minutes(&rules, "2027-11-06", "2027-11-08"),
            420
        );
    }

    #[test]
    fn range_that_ends_at_a_skipped_time_ends_at_the_clock_change() {
        let rules = [allow_range(SATURDAY, "22:00", "02:30")];

        assert_eq!(
            count_available_minutes(&rules, "2027-03-13", "2027-03-15"),
            240
        );
    }

    #[test]
    fn ranges_that_meet_at_a_repeated_time_join() {
        let rules = [
            allow_range(SATURDAY, "22:00", "01:30"),
            allow_range(SUNDAY, "01:30", "06:00"),
        ];

        assert!(is_covered(&rules, "2027-11-06 22:00", "2027-11-07 06:00"));
    }
}
