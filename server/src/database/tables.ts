/** The tables of the public schema. Each feature adds its own by augmenting this interface in its `tables.ts`. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface Tables {}
