-- Keeps people_cells, people_schools and people_interests equal to the users who are in People,
-- whichever feature changes a user. Users are anonymised and never deleted, so there is no DELETE
-- trigger.
CREATE FUNCTION sync_people_tables() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  old_members users[] := '{}';
  new_members users[];
BEGIN
  IF TG_OP = 'INSERT' THEN
    new_members := ARRAY(SELECT new_users::users FROM new_users WHERE is_in_people);
  ELSE
    old_members := ARRAY(SELECT OLD WHERE OLD.is_in_people);
    new_members := ARRAY(SELECT NEW WHERE NEW.is_in_people);
  END IF;
  IF old_members = new_members THEN
    RETURN NULL;
  END IF;

  -- '' stands for any value of a filter. ORDER BY makes concurrent updates lock in the same order.
  INSERT INTO people_cells (city_id, interest, industry, school_key, cell_id, member_count)
  SELECT city_id, interest_filter, industry_filter, school_filter, cell_id, sum(delta)
  FROM (
    SELECT *, -1 AS delta FROM unnest(old_members) UNION ALL SELECT *, 1 FROM unnest(new_members)
  ) AS changes,
    unnest(array_append(interests, '')) AS interest_filter,
    unnest(array_remove(ARRAY[industry, ''], NULL)) AS industry_filter,
    unnest(array_remove(ARRAY[school_key, ''], NULL)) AS school_filter
  GROUP BY 1, 2, 3, 4, 5
  HAVING sum(delta) <> 0
  ORDER BY 1, 2, 3, 4, 5
  ON CONFLICT (city_id, interest, industry, school_key, cell_id)
  DO UPDATE SET member_count = people_cells.member_count + excluded.member_count;
  DELETE FROM people_cells WHERE member_count = 0;

  INSERT INTO people_schools (city_id, school_key, member_count)
  SELECT city_id, school_key, sum(delta)
  FROM (
    SELECT *, -1 AS delta FROM unnest(old_members) UNION ALL SELECT *, 1 FROM unnest(new_members)
  ) AS changes
  WHERE school_key IS NOT NULL
  GROUP BY 1, 2
  HAVING sum(delta) <> 0
  ORDER BY 1, 2
  ON CONFLICT (city_id, school_key)
  DO UPDATE SET member_count = people_schools.member_count + excluded.member_count;
  DELETE FROM people_schools WHERE member_count = 0;

  DELETE FROM people_interests WHERE user_id IN (SELECT id FROM unnest(old_members));
  INSERT INTO people_interests (user_id, interest, city_id, user_created_at)
  SELECT id, unnest(interests), city_id, created_at FROM unnest(new_members);

  RETURN NULL;
END
$$;--> statement-breakpoint
-- Runs once a statement, so that a bulk insert updates each count once.
CREATE TRIGGER users_insert_people_trigger AFTER INSERT ON users
REFERENCING NEW TABLE AS new_users
FOR EACH STATEMENT EXECUTE FUNCTION sync_people_tables();--> statement-breakpoint
-- Runs at commit. Unrelated members share count rows, so a transaction that held one while it
-- waited for a post or a report could deadlock with another member's.
CREATE CONSTRAINT TRIGGER users_update_people_trigger AFTER UPDATE ON users
DEFERRABLE INITIALLY DEFERRED
FOR EACH ROW EXECUTE FUNCTION sync_people_tables();
