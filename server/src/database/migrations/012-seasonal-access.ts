import { type Kysely, sql } from 'kysely';

/** Until a reimport evaluates them, the maps of earlier releases show their conditions as tagged. */
export async function up(database: Kysely<unknown>): Promise<void> {
  const { rows } = await sql<{ schemaname: string; tablename: string }>`
    SELECT schemaname, tablename FROM pg_tables JOIN map_versions ON schemaname = 'map_' || id
    WHERE tablename IN ('roads', 'road_nodes')
  `.execute(database);
  const keys = sql`
    '{motorcar:conditional,motor_vehicle:conditional,vehicle:conditional,access:conditional,locked:conditional}'::text[]`;
  for (const { schemaname, tablename } of rows) {
    const table = sql.id(schemaname, tablename);
    await sql`
      ALTER TABLE ${table} ADD COLUMN seasonal_access jsonb;

      UPDATE ${table} SET seasonal_access = jsonb_build_object(
        'closures', '[]'::jsonb,
        'unparsedConditions', ARRAY(
          SELECT CASE key WHEN 'locked:conditional' THEN 'locked=' WHEN 'opening_hours' THEN 'open ' ELSE '' END || value
          FROM jsonb_each_text(tags)
          WHERE key = ANY (${keys}) OR (key = 'opening_hours' AND value <> '24/7' AND tags ? 'barrier')
        ),
        'isSeasonal', coalesce(tags ->> 'seasonal', 'no') <> 'no' OR tags @> '{"dry_weather_only": "yes"}'
      )
      WHERE tags ?| (${keys} || '{opening_hours,seasonal,dry_weather_only}'::text[]);
    `.execute(database);
  }
}
