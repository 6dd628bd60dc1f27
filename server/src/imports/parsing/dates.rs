//! Dates and times as people and spreadsheets write them.

use std::{ops::Range, sync::LazyLock};

use itertools::Itertools;
use jiff::{
    civil::{Date, Time},
    tz::Offset,
};
use regex::{Captures, Regex};
use serde::Deserialize;
use utoipa::ToSchema;

use crate::{imports::problems::RowProblem, values::BoundedDate};

const MONTH_NAMES: [&str; 12] = [
    "january",
    "february",
    "march",
    "april",
    "may",
    "june",
    "july",
    "august",
    "september",
    "october",
    "november",
    "december",
];
const WEEKDAY_NAMES: [&str; 7] = [
    "monday",
    "tuesday",
    "wednesday",
    "thursday",
    "friday",
    "saturday",
    "sunday",
];

/// The day numbers that spreadsheets give to the supported years, from either epoch.
const SERIAL_DATES: Range<f64> = 35_064.0..73_051.0;

/// A time at the end of lower-case text, with an optional offset.
static TIME_PATTERN: LazyLock<Regex> = LazyLock::new(|| {
    let pattern = r"(?x-u)
        (?: ^ | \s (?:at\s)? | t )
        (?<hour>\d\d?)
        (?: :(?<minute>\d\d) (?: :(?<second>\d\d) (?:\.(?<fraction>\d{1,9}))? )? )?
        \s? (?: (?<meridiem>[ap]) \.?\s? m \.? )?
        \s? (?<utc>z|utc|gmt)?
        (?: (?<sign>[+-]) (?<offset_hours>[01]?\d) (?: :?(?<offset_minutes>[0-5]\d) )? )?
        $";
    Regex::new(pattern).expect("TIME_PATTERN is a valid regular expression")
});

/// The order in a numeric date that ends with the year.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum DateOrder {
    DayFirst,
    MonthFirst,
}

#[derive(Clone, Copy, Debug, PartialEq)]
pub struct ClockTime {
    pub time: Time,
    pub offset: Option<Offset>,
}

/// A date, a time, or both.
#[derive(Clone, Copy, Debug, Default, PartialEq)]
pub struct DateTimeParts {
    pub date: Option<Date>,
    pub time: Option<ClockTime>,
}

pub fn parse_date_time(text: &str, order: Option<DateOrder>) -> Result<DateTimeParts, RowProblem> {
    let text = text.to_lowercase();
    let captures = TIME_PATTERN.captures(&text).filter(|captures| {
        captures
            .name("minute")
            .or(captures.name("meridiem"))
            .is_some()
    });
    let date_text = captures
        .as_ref()
        .map_or(&*text, |captures| &text[..captures.get_match().start()]);
    Ok(DateTimeParts {
        date: (!date_text.is_empty())
            .then(|| parse_date(date_text, order))
            .transpose()?,
        time: captures
            .map(|captures| convert_time(&captures).ok_or(RowProblem::InvalidTime))
            .transpose()?,
    })
}

/// Returns the order that `texts` prove: some are valid only in it, and none only in the other.
pub fn infer_date_order<'a>(texts: impl Iterator<Item = &'a str>) -> Option<DateOrder> {
    let proven_orders = texts
        .filter(|text| !starts_with_year(text))
        .filter_map(|text| {
            [DateOrder::DayFirst, DateOrder::MonthFirst]
                .into_iter()
                .filter(|&order| parse_date_time(text, Some(order)).is_ok())
                .exactly_one()
                .ok()
        });
    proven_orders.unique().exactly_one().ok()
}

fn starts_with_year(text: &str) -> bool {
    text.bytes().take_while(u8::is_ascii_digit).count() == 4
}

fn convert_time(captures: &Captures) -> Option<ClockTime> {
    let get_text = |name| captures.name(name).map(|group| group.as_str());
    let get_number = |name| get_text(name).map_or(Some(0), |digits| digits.parse::<i8>().ok());

    let hour = match (get_number("hour")?, get_text("meridiem")) {
        (hour, None) => hour,
        (hour @ 1..=12, Some("a")) => hour % 12,
        (hour @ 1..=12, Some(_)) => hour % 12 + 12,
        _ => return None,
    };
    let nanoseconds = format!("{:0<9}", get_text("fraction").unwrap_or_default())
        .parse()
        .ok()?;
    let time = Time::new(
        hour,
        get_number("minute")?,
        get_number("second")?,
        nanoseconds,
    )
    .ok()?;

    let offset_seconds = i32::from(get_number("offset_hours")?) * 3600
        + i32::from(get_number("offset_minutes")?) * 60;
    let offset = match get_text("sign") {
        None => get_text("utc").map(|_| Offset::UTC),
        // Without a date or a zone before it, `17:00-19:00` is a range of hours.
        Some(_) if captures.get_match().start() == 0 && get_text("utc").is_none() => return None,
        Some(_) if offset_seconds > 14 * 3600 => return None,
        Some("-") => Some(Offset::from_seconds(-offset_seconds).ok()?),
        Some(_) => Some(Offset::from_seconds(offset_seconds).ok()?),
    };
    Some(ClockTime { time, offset })
}

fn parse_date(text: &str, order: Option<DateOrder>) -> Result<Date, RowProblem> {
    if text
        .parse::<f64>()
        .is_ok_and(|number| SERIAL_DATES.contains(&number))
    {
        return Err(RowProblem::SerialDate);
    }
    let (first, second, third) = text
        .split([' ', ',', '.', '/', '-'])
        .filter(|token| !token.is_empty() && find_name(&WEEKDAY_NAMES, token).is_none())
        .collect_tuple()
        .ok_or(RowProblem::InvalidDate)?;

    let is_month_name = |token| find_name(&MONTH_NAMES, token).is_some();
    let date = if starts_with_year(first) {
        create_date(first, second, third)
    } else if is_month_name(first) {
        create_date(third, first, second)
    } else if is_month_name(second) {
        create_date(third, second, first)
    } else if third.len() == 2 && text.contains('-') {
        // `27-06-12` can start with the year.
        None
    } else {
        let day_first = create_date(third, second, first);
        let month_first = create_date(third, first, second);
        match (order, day_first, month_first) {
            (Some(DateOrder::DayFirst), ..) => day_first,
            (Some(DateOrder::MonthFirst), ..) => month_first,
            (None, Some(one), Some(other)) if one != other => {
                return Err(RowProblem::AmbiguousDate);
            }
            (None, ..) => day_first.or(month_first),
        }
    };
    date.ok_or(RowProblem::InvalidDate)
}

fn create_date(year: &str, month: &str, day: &str) -> Option<Date> {
    let year: i16 = match year.len() {
        2 => 2000 + year.parse::<i16>().ok()?,
        _ => year.parse().ok()?,
    };
    let month = find_name(&MONTH_NAMES, month).or_else(|| month.parse().ok())?;
    let day = ["st", "nd", "rd", "th"]
        .iter()
        .find_map(|suffix| day.strip_suffix(suffix))
        .unwrap_or(day);
    let date = Date::new(year, month, day.parse().ok()?).ok()?;
    BoundedDate::try_from(date).ok().map(Date::from)
}

/// Returns the position, from 1, of the name that `token` spells or abbreviates.
fn find_name(names: &[&str], token: &str) -> Option<i8> {
    (1..)
        .zip(names)
        .find(|(_, name)| token.len() >= 3 && name.starts_with(token))
        .map(|(position, _)| position)
}

#[cfg(test)]
mod tests {
    use jiff::civil::{date, time};

    use super::*;

    #[test]
    fn spellings_of_a_local_time_have_one_value() {
        let expected = DateTimeParts {
            date: Some(date(2027, 6, 22)),
            time: Some(ClockTime {
                time: time(17, 0, 0, 0),
                offset: None,
            }),
        };
        for text in [
            "2027-06-22 17:00",
            "2027-06-22T17:00:00.000",
            "2027/6/22 17:00",
            "June 22, 2027 5:00 pm",
            "Tuesday, June 22nd, 2027 at 5 PM",
            "Tue 22 Jun 2027, 5:00 p.m.",
            "22-Jun-27 17:00",
            "22.06.2027 17:00",
            "6/22/27 5:00:00PM",
        ] {
            assert_eq!(parse_date_time(text, None), Ok(expected), "{text}");
        }
    }

    #[test]
    fn offsets_are_kept() {
        for (suffix, minutes) in [
            ("Z", 0),
            (" UTC", 0),
            ("-04:00", -240),
            (" -0400", -240),
            ("+05:30", 330),
            ("+02", 120),
            (" GMT-4", -240),
        ] {
            let parts = parse_date_time(&format!("2027-06-12T17:00:00{suffix}"), None).unwrap();

            let offset = parts.time.unwrap().offset.unwrap();
            assert_eq!(offset.seconds(), minutes * 60, "{suffix}");
        }
    }

    #[test]
    fn twelve_am_is_midnight_and_twelve_pm_is_noon() {
        let parse_hour = |text| {
            parse_date_time(text, None)
                .unwrap()
                .time
                .unwrap()
                .time
                .hour()
        };

        assert_eq!([parse_hour("12:00 AM"), parse_hour("12 pm")], [0, 12]);
    }

    #[test]
    fn malformed_values_are_refused() {
        for text in [
            "2027-02-30 17:00",
            "2027-06-12 25:00",
            "2027-06-12 17:00 pm",
            "2027-06-12 17:00 EST",
            "2027-06-12 17:00-23:00",
            "2027-06-12 17:00-18:00",
            "09:00-11:00",
            "1999-06-12",
            "27-06-12",
            "June 12",
            "46550.708",
            "1812834000",
            "TBD",
        ] {
            assert!(parse_date_time(text, None).is_err(), "{text}");
        }
    }

    #[test]
    fn numeric_date_needs_an_order() {
        let parse = |order| parse_date_time("04/05/2027", order).map(|parts| parts.date);

        assert_eq!(parse(None), Err(RowProblem::AmbiguousDate));
        assert_eq!(parse(Some(DateOrder::DayFirst)), Ok(Some(date(2027, 5, 4))));
        assert_eq!(
            parse(Some(DateOrder::MonthFirst)),
            Ok(Some(date(2027, 4, 5)))
        );
    }

    #[test]
    fn one_date_proves_the_order() {
        let texts = ["04/05/2027", "2027-04-25", "25/05/2027 17:00"];

        assert_eq!(
            infer_date_order(texts.into_iter()),
            Some(DateOrder::DayFirst)
        );
    }

    #[test]
    fn contradicting_dates_prove_no_order() {
        assert_eq!(
            infer_date_order(["25/05/2027", "05/25/2027"].into_iter()),
            None
        );
    }
}
