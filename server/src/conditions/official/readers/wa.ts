import { z } from 'zod';
import {
  cleanText,
  composeNote,
  type EventReader,
  feedIdSchema,
  feedTextSchema,
  feedTimeSchema,
} from '../event';

/** "16/10/2026 06:05:42" in Perth. */
const localTimeSchema = feedTextSchema
  .transform((text): unknown => text.replace(/^(\d\d)\/(\d\d)\/(\d{4}) (\S+)$/, '$3-$2-$1T$4+08:00'))
  .pipe(feedTimeSchema.catch(undefined));

/** Main Roads WA's incident points and closure lines. The lines include roads that are open. */
export const waReader: EventReader = z
  .object({
    Id: feedIdSchema,
    IncidentTy: z.string().nullable().transform(cleanText),
    ClosureTyp: feedTextSchema,
    TrafficCon: feedTextSchema,
    TrafficImp: feedTextSchema,
    Location: feedTextSchema,
    Road: feedTextSchema,
    LocalRoadName: feedTextSchema,
    Region: feedTextSchema,
    UpdateDate: localTimeSchema,
    publishExt: feedTextSchema,
  })
  .transform((incident) => {
    // TrafficCon says "Road Closure" of roads that ClosureTyp says are open with caution.
    const status = incident.ClosureTyp || incident.TrafficCon;
    if (incident.publishExt === 'No') return null;
    return {
      id: incident.Id,
      effect: /^road clos(ed|ure)$/i.test(status) ? 'closed' : 'caution',
      roadName: incident.LocalRoadName || incident.Road || null,
      note: composeNote(status, incident.Location || incident.IncidentTy, incident.TrafficImp),
      updatedAt: incident.UpdateDate,
      isLaneClosure: /lane/i.test(status) && !/flood|fire/i.test(incident.IncidentTy),
      isInCity: incident.Region === 'Metro',
    };
  });
