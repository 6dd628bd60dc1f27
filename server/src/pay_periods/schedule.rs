//! The calendar arithmetic of pay schedules.

use jiff::{ToSpan, civil::Date};

use crate::{enums::PaySchedule, organizations::Organization, values::DateRange};

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub struct Schedule {
    pub frequency: PaySchedule,
    /// The first date of any weekly or biweekly period. The other frequencies ignore it.
    pub anchor: Date,
}

impl From<&Organization> for Schedule {
    fn from(organization: &Organization) -> Self {
        Self {
            frequency: organization.pay_period,
            anchor: organization.pay_period_anchor.to_jiff(),
        }
    }
}

impl Schedule {
    /// Returns the periods to add to the contiguous `stored` dates, so that they also cover
    /// `required`. A period that would overlap `stored` is shortened.
    pub fn list_missing_periods(
        self,
        stored: Option<DateRange>,
        required: DateRange,
    ) -> Vec<DateRange> {
        let first_date = self.get_period(required.from).from;
        let last_date = self.get_period(required.to).to;
        let Some(stored) = stored else {
            return self.split_dates(first_date, last_date);
        };
        let mut periods = Vec::new();
        if required.from < stored.from {
            periods.extend(self.split_dates(first_date, stored.from - 1.day()));
        }
        if required.to > stored.to {
            periods.extend(self.split_dates(stored.to + 1.day(), last_date));
        }
        periods
    }

    fn split_dates(self, mut from: Date, last_date: Date) -> Vec<DateRange> {
        let mut periods = Vec::new();
        while from <= last_date {
            let to = self.get_period(from).to.min(last_date);
            periods.push(DateRange { from, to });
            from = to + 1.day();
        }
        periods
    }

    fn get_period(self, date: Date) -> DateRange {
        let (month_start, month_end) = (date.first_of_month(), date.last_of_month());
        let (from, to) = match self.frequency {
            PaySchedule::Weekly => self.get_anchored_period(date, 7),
            PaySchedule::Biweekly => self.get_anchored_period(date, 14),
            PaySchedule::Semimonthly if date.day() <= 15 => (month_start, month_start + 14.days()),
            PaySchedule::Semimonthly => (month_start + 15.days(), month_end),
            PaySchedule::Monthly => (month_start, month_end),
        };
        DateRange { from, to }
    }

    fn get_anchored_period(self, date: Date, day_count: i32) -> (Date, Date) {
        let from = date - (date - self.anchor).get_days().rem_euclid(day_count).days();
        (from, from + (day_count - 1).days())
    }
}

#[cfg(test)]
mod tests {
    use jiff::civil::date;
    use proptest::{prelude::*, sample::select, test_runner::RngSeed};

    use super::*;

    const MONDAY: Date = date(2027, 6, 7);

    fn create_schedule(frequency: PaySchedule) -> Schedule {
        Schedule {
            frequency,
            anchor: MONDAY,
        }
    }

    fn create_range(from: Date, to: Date) -> DateRange {
        DateRange { from, to }
    }

    #[test]
    fn biweekly_periods_extend_before_the_anchor() {
        let period = create_schedule(PaySchedule::Biweekly).get_period(date(2027, 6, 6));

        assert_eq!(period, create_range(date(2027, 5, 24), date(2027, 6, 6)));
    }

    #[test]
    fn first_semimonthly_period_ends_on_the_15th() {
        let period = create_schedule(PaySchedule::Semimonthly).get_period(date(2027, 6, 15));

        assert_eq!(period, create_range(date(2027, 6, 1), date(2027, 6, 15)));
    }

    #[test]
    fn second_semimonthly_period_includes_a_leap_day() {
        let period = create_schedule(PaySchedule::Semimonthly).get_period(date(2028, 2, 16));

        assert_eq!(period, create_range(date(2028, 2, 16), date(2028, 2, 29)));
    }

    #[test]
    fn monthly_period_is_the_calendar_month() {
        let period = create_schedule(PaySchedule::Monthly).get_period(MONDAY);

        assert_eq!(period, create_range(date(2027, 6, 1), date(2027, 6, 30)));
    }

    fn generate_date() -> impl Strategy<Value = Date> {
        (-500..500).prop_map(|offset: i32| MONDAY + offset.days())
    }

    fn generate_range() -> impl Strategy<Value = DateRange> {
        (generate_date(), 0..90)
            .prop_map(|(from, length): (Date, i32)| create_range(from, from + length.days()))
    }

    fn generate_schedule() -> impl Strategy<Value = Schedule> {
        use PaySchedule::*;
        (
            select(vec![Weekly, Biweekly, Semimonthly, Monthly]),
            generate_date(),
        )
            .prop_map(|(frequency, anchor)| Schedule { frequency, anchor })
    }

    proptest! {
        #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(1), failure_persistence: None, ..ProptestConfig::default() })]

        #[test]
        fn missing_periods_cover_the_required_dates_without_gap_or_overlap(
            schedule in generate_schedule(),
            stored in proptest::option::of(generate_range()),
            required in generate_range(),
        ) {
            let mut periods = schedule.list_missing_periods(stored, required);
            periods.extend(stored);
            periods.sort_by_key(|period| period.from);

            prop_assert!(periods[0].from <= required.from);
            prop_assert!(periods[periods.len() - 1].to >= required.to);
            for pair in periods.windows(2) {
                prop_assert_eq!(pair[0].to + 1.day(), pair[1].from);
            }
        }
    }
}
