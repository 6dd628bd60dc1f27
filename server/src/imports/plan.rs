//! Compares a batch with the stored data and decides what to write. It does no I/O, so a dry run
//! and an import report the same result.

use std::collections::{HashMap, HashSet};

use itertools::Itertools;
use jiff::Timestamp;
use uuid::Uuid;

use super::{
    fields::Field,
    input::{RawBatch, RawRecord},
    parsing::{DateOrder, Record, RecordParser},
    problems::RowProblem,
    result::{ImportResult, ImportedBooking, ImportedLocation},
    snapshot::{BookingValues, Location, Snapshot},
};
use crate::{
    assignments::BookingChange, enums::BookingStatus, error::ApiResult, time_zones::get_time_zone,
};

const DEFAULT_CREW_NEEDED: i32 = 1;
const MAX_LISTED_BOOKING_COUNT: usize = 20;

pub struct BookingWrite {
    pub id: Uuid,
    pub external_id: String,
    pub external_updated_at: Option<Timestamp>,
    pub values: BookingValues,
}

#[derive(Default)]
pub struct Plan {
    pub result: ImportResult,
    pub writes: Vec<BookingWrite>,
    /// The stored bookings whose shifts may have to follow.
    pub changes: Vec<BookingChange>,
    new_location_ids: HashSet<Uuid>,
}

struct ValidRow<'a> {
    raw: &'a RawRecord,
    record: Record,
    location: &'a Location,
}

impl Plan {
    pub fn build(
        mut batch: RawBatch,
        date_order: Option<DateOrder>,
        snapshot: &Snapshot,
    ) -> ApiResult<Self> {
        let mut plan = Self::default();
        plan.result.errors = std::mem::take(&mut batch.errors);

        let parser = RecordParser::new(&batch, date_order, &snapshot.currency_code);
        let mut rows_by_id: HashMap<&str, Vec<ValidRow>> = HashMap::new();
        let mut ids_of_invalid_rows = HashSet::new();
        for raw in &batch.records {
            let external_id = raw.get_value(Field::ExternalId).unwrap_or_default();
            let location = snapshot.find_location(raw);
            let time_zone_name =
                location.map_or(&snapshot.time_zone_name, |location| &location.timezone);
            match parser.parse_record(raw, &get_time_zone(time_zone_name)?) {
                // A valid record has a valid location name, which the snapshot has resolved.
                Ok(record) => rows_by_id
                    .entry(external_id)
                    .or_default()
                    .extend(location.map(|location| ValidRow {
                        raw,
                        record,
                        location,
                    })),
                Err(error) => {
                    ids_of_invalid_rows.insert(external_id);
                    plan.result.errors.push(error);
                }
            }
        }

        let groups = rows_by_id
            .into_iter()
            .sorted_by_key(|(_, rows)| rows.first().map(|row| row.raw.row));
        for (external_id, rows) in groups {
            match find_latest_row(&rows).filter(|_| !ids_of_invalid_rows.contains(external_id)) {
                Some(row) => {
                    plan.result.unchanged_count += rows.len() - 1;
                    plan.add_row(row, snapshot);
                }
                None => plan.result.errors.extend(rows.iter().map(|row| {
                    row.raw.create_error(
                        Field::ExternalId,
                        RowProblem::ConflictingRows,
                        &batch.mapping,
                    )
                })),
            }
        }
        plan.result.errors.sort_by_key(|error| error.row);
        Ok(plan)
    }

    fn add_row(
        &mut self,
        ValidRow {
            record, location, ..
        }: &ValidRow,
        snapshot: &Snapshot,
    ) {
        let stored = snapshot.bookings.get(&record.external_id);
        let stored_updated_at = stored.and_then(|stored| stored.external_updated_at);
        if record.updated_at.is_some() && record.updated_at < stored_updated_at {
            self.result.unchanged_count += 1;
            return;
        }

        let write = BookingWrite {
            id: stored.map_or_else(Uuid::now_v7, |stored| stored.id),
            external_id: record.external_id.clone(),
            external_updated_at: record.updated_at.or(stored_updated_at),
            values: merge_values(record, location, stored.map(|stored| &stored.values)),
        };
        match stored {
            Some(stored) if stored.values == write.values => {
                self.result.unchanged_count += 1;
                if write.external_updated_at == stored_updated_at {
                    return;
                }
            }
            Some(stored) => {
                self.result.updated_count += 1;
                self.changes.push(BookingChange {
                    booking_id: stored.id,
                    previous_starts_at: stored.values.starts_at,
                    previous_ends_at: stored.values.ends_at,
                });
                self.list_booking(&write, location, false);
            }
            None => {
                self.result.created_count += 1;
                self.list_booking(&write, location, true);
            }
        }
        if location.is_new && self.new_location_ids.insert(location.id) {
            let (id, name) = (location.id, location.name.clone());
            self.result
                .new_locations
                .push(ImportedLocation { id, name });
        }
        self.writes.push(write);
    }

    fn list_booking(&mut self, write: &BookingWrite, location: &Location, is_new: bool) {
        if self.result.bookings.len() < MAX_LISTED_BOOKING_COUNT {
            self.result.bookings.push(ImportedBooking {
                external_id: write.external_id.clone(),
                is_new,
                client_name: write.values.client_name.clone(),
                location_name: location.name.clone(),
                timezone: location.timezone.clone(),
                starts_at: write.values.starts_at,
                ends_at: write.values.ends_at,
                price_minor: write.values.price_minor,
                crew_needed: write.values.crew_needed,
                status: write.values.status,
            });
        }
    }
}

/// Returns the row that supersedes the others with its `externalId`, or `None` when rows differ
/// and `updatedAt` does not order them.
fn find_latest_row<'a, 'b>(rows: &'a [ValidRow<'b>]) -> Option<&'a ValidRow<'b>> {
    let latest = rows.iter().max_by_key(|row| row.record.updated_at)?;
    let is_superseded = |row: &ValidRow| {
        let is_older =
            row.record.updated_at.is_some() && row.record.updated_at < latest.record.updated_at;
        is_older || (row.record == latest.record && row.location.id == latest.location.id)
    };
    rows.iter().all(is_superseded).then_some(latest)
}

fn merge_values(
    record: &Record,
    location: &Location,
    stored: Option<&BookingValues>,
) -> BookingValues {
    let (price_minor, crew_needed, status) = stored.map_or(
        (0, DEFAULT_CREW_NEEDED, BookingStatus::Confirmed),
        |stored| (stored.price_minor, stored.crew_needed, stored.status),
    );
    BookingValues {
        client_name: record.client_name.clone(),
        location_id: location.id,
        starts_at: record.starts_at,
        ends_at: record.ends_at,
        price_minor: record.price_minor.unwrap_or(price_minor),
        crew_needed: record.crew_needed.unwrap_or(crew_needed),
        status: record.status.unwrap_or(status),
    }
}
