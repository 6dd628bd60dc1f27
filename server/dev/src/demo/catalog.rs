//! The demo company's people, venues and clients. All are invented.

use crewpin_server::enums::Role;

pub const ORGANIZATION_NAME: &str = "Brightside Events";
pub const TIME_ZONE: &str = "America/New_York";

pub struct Person {
    pub name: &'static str,
    pub email: &'static str,
    pub role: Role,
    pub hourly_rate_minor: i64,
    /// The probability, in percent, of a late arrival.
    pub late_percent: u32,
    /// Weekly availability, as ISO weekday, start hour and end hour.
    pub availability: &'static [(i16, i8, i8)],
}

const EVERY_DAY: &[(i16, i8, i8)] = &[
    (1, 8, 2),
    (2, 8, 2),
    (3, 8, 2),
    (4, 8, 2),
    (5, 8, 2),
    (6, 8, 2),
    (7, 8, 2),
];
const LONG_WEEKEND: &[(i16, i8, i8)] = &[(4, 15, 1), (5, 12, 2), (6, 0, 0), (7, 9, 23)];
const WEEKEND: &[(i16, i8, i8)] = &[(6, 9, 2), (7, 9, 22)];
const EVENINGS: &[(i16, i8, i8)] = &[(2, 16, 0), (3, 16, 0), (4, 16, 0), (5, 16, 2), (6, 16, 2)];
const MIXED: &[(i16, i8, i8)] = &[
    (2, 17, 23),
    (4, 9, 12),
    (4, 17, 23),
    (5, 16, 2),
    (6, 0, 0),
    (7, 10, 18),
];

const fn define_person(
    name: &'static str,
    email: &'static str,
    role: Role,
    hourly_rate_minor: i64,
    late_percent: u32,
    availability: &'static [(i16, i8, i8)],
) -> Person {
    Person {
        name,
        email,
        role,
        hourly_rate_minor,
        late_percent,
        availability,
    }
}

pub const OWNER_INDEX: usize = 0;
pub const LEAD_INDEX: usize = 1;
pub const CREW_INDEX: usize = 2;
pub const LOGIN_INDEXES: [usize; 3] = [OWNER_INDEX, LEAD_INDEX, CREW_INDEX];

#[rustfmt::skip]
pub const PEOPLE: [Person; 16] = [
    define_person("Dana Reyes", "dana@example.test", Role::Owner, 4000, 0, &[]),
    define_person("Priya Nair", "priya@example.test", Role::Lead, 3400, 0, EVERY_DAY),
    define_person("Maya Chen", "maya@example.test", Role::Crew, 2600, 6, MIXED),
    define_person("Theo Park", "theo@example.test", Role::Crew, 2400, 25, LONG_WEEKEND),
    define_person("Ines Roy", "ines@example.test", Role::Crew, 2200, 35, EVENINGS),
    define_person("Omar Said", "omar@example.test", Role::Crew, 2800, 8, EVERY_DAY),
    define_person("Lena Fox", "lena@example.test", Role::Crew, 2500, 5, LONG_WEEKEND),
    define_person("Marcus Webb", "marcus@example.test", Role::Lead, 3225, 4, LONG_WEEKEND),
    define_person("Sofia Marino", "sofia@example.test", Role::Crew, 2400, 10, WEEKEND),
    define_person("Jonah Adler", "jonah@example.test", Role::Crew, 2200, 18, EVENINGS),
    define_person("Aiko Mori", "aiko@example.test", Role::Crew, 2700, 0, LONG_WEEKEND),
    define_person("Caleb Stone", "caleb@example.test", Role::Crew, 2100, 22, WEEKEND),
    define_person("Nadia Karimi", "nadia@example.test", Role::Crew, 2600, 7, EVERY_DAY),
    define_person("Felix Duarte", "felix@example.test", Role::Crew, 2300, 12, MIXED),
    define_person("Grace Whitfield", "grace@example.test", Role::Crew, 2500, 3, WEEKEND),
    define_person("Rafael Ortiz", "rafael@example.test", Role::Crew, 2250, 15, EVENINGS),
];

pub struct Venue {
    pub name: &'static str,
    pub address: &'static str,
    pub coordinates: Option<(f64, f64)>,
    pub radius_m: i32,
}

pub const PINNED_VENUE_COUNT: usize = 6;
pub const DRAFT_VENUE_INDEX: usize = 6;

#[rustfmt::skip]
pub const VENUES: [Venue; 7] = [
    Venue { name: "Harbor Loft", address: "18 Pier Street", coordinates: Some((40.7033, -73.9903)), radius_m: 100 },
    Venue { name: "The Foundry", address: "42 Kiln Avenue", coordinates: Some((40.7527, -73.9480)), radius_m: 120 },
    Venue { name: "Elm Garden", address: "900 Conservatory Road", coordinates: Some((40.6676, -73.9632)), radius_m: 250 },
    Venue { name: "Skyline Terrace", address: "230 Tower Plaza", coordinates: Some((40.7440, -73.9881)), radius_m: 80 },
    Venue { name: "Lakeside Pavilion", address: "5 Boathouse Lane", coordinates: Some((40.9126, -73.7871)), radius_m: 300 },
    Venue { name: "Union Hall", address: "77 Market Square", coordinates: Some((40.7357, -74.1724)), radius_m: 100 },
    Venue { name: "Ridge Barn", address: "", coordinates: None, radius_m: 100 },
];

#[rustfmt::skip]
pub const FAMILY_NAMES: [&str; 24] = [
    "Okafor", "Lindqvist", "Moreau", "Tanaka", "Patel", "Rossi", "Harlow", "Nguyen", "Castillo",
    "Brennan", "Haddad", "Kowalski", "Sinclair", "Osei", "Vance", "Delgado", "Whitaker", "Abara",
    "Feldman", "Ibarra", "Novak", "Quinn", "Yamada", "Thornton",
];
pub const FAMILY_EVENTS: [&str; 6] = [
    "wedding",
    "wedding",
    "birthday",
    "engagement",
    "reunion",
    "anniversary",
];
pub const COMPANY_NAMES: [&str; 6] = [
    "Northwind",
    "Juniper Labs",
    "Copperline",
    "Atlas Legal",
    "Fernhill",
    "Bluebird",
];
pub const COMPANY_EVENTS: [&str; 4] = ["launch", "mixer", "gala", "team night"];
pub const CREW_NOTES: [&str; 5] = [
    "",
    "",
    "Load in at the north dock.",
    "All black, please. Ask for the planner at the front desk.",
    "Bring the gold backdrop and the spare printer.",
];
