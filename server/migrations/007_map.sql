-- Finds the seekers whose circle holds a home.
CREATE INDEX requests_open_by_search_area ON requests
  USING gist (circle(spot, (terms #> '{aptFields,radiusKm}')::float8))
  WHERE status = 'open' AND category = 'apt_find';
