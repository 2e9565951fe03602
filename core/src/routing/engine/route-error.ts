/** A routing failure whose `message` is user-facing. Only a device throws `no_road_data`. */
export class RouteError extends Error {
  constructor(
    readonly code: 'no_route' | 'route_closed' | 'route_too_long' | 'no_road_data' | 'request_cancelled',
    message: string,
    readonly details: { stopIndex?: number; closedTrackIds?: string[] } = {},
  ) {
    super(message);
  }
}
