import { type Kysely, sql } from 'kysely';

/** Gives the table of every synced collection one layout: a column per required field, and `extra_fields`. */
export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    ALTER TABLE profiles ADD id uuid UNIQUE, ADD display_name text, ADD home_town text, ADD vehicle text,
      ADD deleted boolean NOT NULL DEFAULT false, ADD purge_at timestamptz;
    UPDATE profiles SET id = users.id, display_name = users.display_name, home_town = users.home_town,
      vehicle = users.vehicle FROM users WHERE users.id = owner_id;
    ALTER TABLE profiles ALTER id SET NOT NULL;

    ALTER TABLE route_plans DROP size_bytes, ADD stops json, ADD profile text, ADD departure_date text,
      ADD allowed_closure_ids json, ADD distance_m integer, ADD duration_s integer, ADD unsealed_m integer,
      ADD encoded_geometry text, ADD details json;
    UPDATE route_plans SET stops = content -> 'stops', profile = content ->> 'profile',
      departure_date = content ->> 'departureDate', allowed_closure_ids = content -> 'allowedClosureIds',
      distance_m = (content ->> 'distanceM')::integer, duration_s = (content ->> 'durationS')::integer,
      unsealed_m = (content ->> 'unsealedM')::integer, encoded_geometry = content ->> 'encodedGeometry',
      details = content -> 'details';
    ALTER TABLE route_plans DROP content;

    ${sql.join(
      ['profiles', 'trips', 'waypoints', 'route_plans'].map(
        (tableName) => sql`
          ALTER TABLE ${sql.table(tableName)}
            ADD extra_fields json NOT NULL DEFAULT '{}', ADD size_bytes integer NOT NULL DEFAULT 0;
          UPDATE ${sql.table(tableName)} AS record SET size_bytes = octet_length(record::text);`,
      ),
      sql``,
    )}
    UPDATE trips SET extra_fields = '{"isPurged":true}' WHERE deleted AND purge_at IS NULL;

    ALTER TABLE recording_segments ADD device_id text;
    ALTER TABLE write_receipts ADD created_at timestamptz NOT NULL DEFAULT now();
    ALTER TABLE record_versions ADD created_at timestamptz NOT NULL DEFAULT now(), ADD collection text;
    UPDATE record_versions SET collection = CASE
      WHEN field_hashes ->> 'id' IS NOT NULL THEN 'routePlans'
      WHEN field_hashes ->> 'notes' IS NOT NULL THEN 'trips'
      WHEN field_hashes ->> 'note' IS NOT NULL THEN 'waypoints'
      ELSE 'profiles' END;
  `.execute(database);
}
