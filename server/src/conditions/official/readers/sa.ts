import { z } from 'zod';
import {
  composeNote,
  type EventFields,
  type EventReader,
  feedIdSchema,
  feedTextSchema,
  feedTimeSchema,
  parseHeadingDeg,
} from '../event';

const ADELAIDE_OFFSET_FORMAT = new Intl.DateTimeFormat('en', {
  timeZone: 'Australia/Adelaide',
  timeZoneName: 'longOffset',
});

/** The feed writes Adelaide's wall-clock time as though it were UTC. */
const localTimeSchema = feedTimeSchema.transform((time) => {
  if (!time) return undefined;
  const applyOffset = (offset: string): Date => new Date(time.replace('Z', offset));
  return applyOffset(ADELAIDE_OFFSET_FORMAT.format(applyOffset('+09:30')).slice(-6)).toISOString();
});
const periodShape = { START_DATE: localTimeSchema, END_DATE: localTimeSchema };

/** "MORGAN MAIL ROAD" becomes "Morgan Mail Road". */
const roadNameSchema = feedTextSchema.transform(
  (name) => name.replace(/(?<=[A-Z]'?)[A-Z]/g, (letter) => letter.toLowerCase()) || null,
);

const closureSchema = z
  .object({
    ...periodShape,
    LOCATION_ID: feedIdSchema,
    PLOT_TYPE: z.string(),
    PLOT_DETAILS: feedTextSchema,
    LOCAL_ROAD_NAME: roadNameSchema,
  })
  .transform((plot): EventFields | null => {
    // A detour's line is the way around a closure.
    if (plot.PLOT_TYPE === 'RD_DETOUR') return null;
    const isClosed = plot.PLOT_TYPE.startsWith('RD_CLOSURE');
    return {
      id: plot.LOCATION_ID,
      effect: isClosed ? 'closed' : 'caution',
      roadName: plot.LOCAL_ROAD_NAME,
      note: composeNote(!isClosed && plot.PLOT_TYPE, plot.PLOT_DETAILS),
      startsAt: plot.START_DATE,
      endsAt: plot.END_DATE,
    };
  });

const incidentSchema = z
  .object({
    ...periodShape,
    ROADWORKS_AND_INCIDENTS_ID: feedIdSchema,
    REC_TYPE: feedTextSchema,
    DESCRIPTION: feedTextSchema,
    LOCAL_ROAD: roadNameSchema,
    NO_LANES_CLOSED: feedTextSchema,
    TRAFFIC_DIR: feedTextSchema,
  })
  .transform((incident): EventFields => {
    const isClosure = /^closure$/i.test(incident.NO_LANES_CLOSED);
    return {
      id: incident.ROADWORKS_AND_INCIDENTS_ID,
      // Unlike "24HR ROADWORKS", "ROADWORKS" occupy part of each day.
      effect: isClosure && incident.REC_TYPE !== 'ROADWORKS' ? 'closed' : 'caution',
      roadName: incident.LOCAL_ROAD,
      note: composeNote(
        incident.DESCRIPTION || incident.REC_TYPE,
        incident.NO_LANES_CLOSED && `Lanes closed: ${incident.NO_LANES_CLOSED}`,
      ),
      startsAt: incident.START_DATE,
      endsAt: incident.END_DATE,
      headingDeg: parseHeadingDeg(incident.TRAFFIC_DIR),
      isLaneClosure: !isClosure && /lane|roadworks/i.test(incident.NO_LANES_CLOSED + incident.REC_TYPE),
    };
  });

/** Traffic SA's two layers: road closures and detours, and roadworks and incidents. */
export const saReader: EventReader = z.union(
  [closureSchema, incidentSchema],
  'expected LOCATION_ID and PLOT_TYPE, or ROADWORKS_AND_INCIDENTS_ID',
);
