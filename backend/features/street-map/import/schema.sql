-- The street map's own database. Raise MAP_FORMAT with any change: a map is imported again, never migrated.
-- `line` is from packLine.

create table about (version text, south real, north real, west real, east real);

-- Roads, and the water, parks and sites drawn under them.
-- `slip_road` is JSON: the `road` and `direction` served, the `junction`, and its `use`, entry or exit.
create table ways (
  id integer primary key, kind text, name text, other_names text, ref text, is_one_way integer,
  is_slip_road integer, is_roundabout integer, town text, slip_road text, carriageway_id integer, line blob
);
create virtual table way_boxes using rtree(id, south, north, west, east);

create virtual table overview using rtree(
  id, south, north, west, east, first_zoom, last_zoom, +kind, +ref, +line
);
create virtual table labels using rtree(id, south, north, west, east, first_zoom, last_zoom, +kind, +name);

create table places (
  id integer primary key, kind text, category text, name text, other_names text, brand text, ref text,
  house_number text, street text, postcode text, population integer, lat real, lng real,
  radius_metres integer, locality text, town text
);
create table addresses (street text collate nocase, house_number text collate nocase, lat real, lng real);

-- One row for each carriageway's exit. `title` is "J28", or the name where there is no number.
create table junctions (
  id integer primary key, road text, number text, name text, direction text, lat real, lng real, title text
);

-- One carriageway from an exit to the next; ids rise in the direction of travel.
-- `entries` is JSON: the `title` of each junction whose traffic joins, and how many `metres` along.
create table stretches (
  id integer primary key, carriageway_id integer, road text, direction text, from_number text,
  from_name text, to_number text, to_name text, label text, lat real, lng real, radius_metres integer,
  entries text, line blob
);
create index stretches_by_carriageway on stretches (carriageway_id);

-- Rows wait here in the file's order, to be stored with their neighbours on the ground.
create temp table found_ways (
  kind, name, other_names, ref, is_one_way, is_slip_road, is_roundabout, south, north, west, east, line
);
create temp table found_places (
  kind, category, name, other_names, brand, ref, house_number, street, postcode, population, lat, lng,
  radius_metres
);
