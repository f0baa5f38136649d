-- Lets one index hold both a place and plain values. It comes with PostgreSQL.
CREATE EXTENSION IF NOT EXISTS btree_gist;

-- A GiST index keeps the values of an enum apart, where it would mix texts.
CREATE TYPE transaction_method AS ENUM ('sale', 'jeonse', 'monthly');

-- What Browse, the map and matching search: a narrow row for each open request. It stays in memory
-- however many requests have ended, and new offers do not rewrite it. Only `relist` writes to it.
CREATE TABLE listings (
  id uuid PRIMARY KEY REFERENCES requests ON DELETE CASCADE,
  owner_id uuid NOT NULL,
  created_at timestamptz(3) NOT NULL,
  expires_at timestamptz(3) NOT NULL,
  -- In kilometres, as toKilometres in the domain works them out.
  x float8,
  y float8,
  category text NOT NULL,
  direct_visible boolean,
  method transaction_method,
  price_min bigint,
  price_max bigint,
  district text,
  radius_km float8,
  area_m2 float8,
  monthly_rent bigint,
  move_in_date date,
  model_endings tsvector,
  capacity_gb integer,
  subscription text,
  CONSTRAINT prices_in_order CHECK (price_min > 0 AND price_min <= price_max)
)
-- An index can answer by itself only for the pages that have been vacuumed since they changed.
WITH (autovacuum_vacuum_scale_factor = 0);

-- Filters that many requests fit are served by age. Each filter has an index for when few do, and
-- an index's later columns let it test more filters without reading the row.
CREATE INDEX listings_by_age ON listings (created_at, id, x, y);
CREATE INDEX listings_by_district
  ON listings (district, created_at, id, method, price_min, price_max);
CREATE INDEX listings_by_place ON listings (x, y);
CREATE INDEX listings_by_kind
  ON listings (category, method, x, y, price_min, price_max, area_m2, move_in_date);
CREATE INDEX listings_by_lowest_price ON listings (price_min);
CREATE INDEX listings_by_highest_price ON listings (price_max);
CREATE INDEX listings_by_capacity ON listings (capacity_gb);
CREATE INDEX listings_by_subscription ON listings (subscription);
CREATE INDEX listings_by_model ON listings USING gin (model_endings) WITH (fastupdate = off)
  WHERE category = 'phone';
CREATE INDEX listings_by_expiry ON listings (expires_at);
-- The map counts thousands of rows at a time, so its indexes hold all that it asks of them. The
-- second is slower for each row, but passes over whole pages that a filter rules out.
CREATE INDEX listings_on_the_map ON listings USING gist (point(x, y))
  INCLUDE (id, owner_id, expires_at, x, y, category, direct_visible) WHERE x IS NOT NULL;
CREATE INDEX listings_on_a_filtered_map
  ON listings USING gist (method, point(x, y), district, price_min, price_max)
  INCLUDE (id, owner_id, expires_at, x, y, category, direct_visible) WHERE x IS NOT NULL;
-- Finds the seekers whose circle holds a home.
CREATE INDEX listings_by_search_area
  ON listings USING gist (method, circle(point(x, y), radius_km), price_min, price_max)
  WHERE category = 'apt_find';

-- Any part of a word begins one of its endings, so an index of endings can find it.
CREATE FUNCTION endings_of(word text) RETURNS tsvector LANGUAGE sql IMMUTABLE STRICT AS $$
  SELECT array_to_tsvector(ARRAY(
    SELECT substr(word, start) FROM generate_series(1, length(word)) AS start
  ))
$$;

CREATE FUNCTION relist() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  home jsonb := NEW.terms -> 'aptFields';
  phone jsonb := NEW.terms -> 'phoneFields';
BEGIN
  IF OLD.status = 'open' THEN
    DELETE FROM listings WHERE id = OLD.id;
  END IF;

  IF NEW.status = 'open' THEN
    INSERT INTO listings (id, owner_id, created_at, expires_at, x, y, category, direct_visible,
      method, price_min, price_max, district, radius_km, area_m2, monthly_rent, move_in_date,
      model_endings, capacity_gb, subscription)
    VALUES (NEW.id, NEW.owner_id, NEW.created_at, NEW.expires_at,
      (home ->> 'lng')::float8 * 88.16,
      (home ->> 'lat')::float8 * 111.195,
      NEW.terms ->> 'category',
      (NEW.terms ->> 'directVisible')::boolean,
      (home ->> 'method')::transaction_method,
      (home ->> 'priceMin')::bigint,
      (home ->> 'priceMax')::bigint,
      home ->> 'district',
      (home ->> 'radiusKm')::float8,
      (home ->> 'areaM2')::float8,
      (home ->> 'monthlyRentKrw')::bigint,
      (home ->> 'moveInDate')::date,
      endings_of(lower(replace(phone ->> 'model', ' ', ''))),
      (phone ->> 'capacityGb')::integer,
      phone ->> 'subscription');
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER list_new_request AFTER INSERT ON requests
  FOR EACH ROW WHEN (NEW.status = 'open') EXECUTE FUNCTION relist();

CREATE TRIGGER relist_changed_request AFTER UPDATE ON requests
  FOR EACH ROW
  WHEN ((OLD.status, OLD.terms, OLD.expires_at) <> (NEW.status, NEW.terms, NEW.expires_at))
  EXECUTE FUNCTION relist();
