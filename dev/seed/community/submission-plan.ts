import { poiCategorySchema } from '@saltbush/core/api/enums';
import type { DecisionRequest } from '@saltbush/core/api/moderation';
import type { PoiDetails } from '@saltbush/core/api/pois';
import type { Scene } from './illustrations/landscape';
import { SAMPLE_REVIEWS, SAMPLE_SCENES, type SampleReview } from './sample-content';

/** Gets every sample review and scene of its category. */
const FEATURED_POI_NAME = 'Wilpena Pound Campground';
/** Of each category. The rest have no photo, so they show the map hero. */
const ILLUSTRATED_POI_COUNT = 4;

type Content = SampleReview | Scene;
type Outcome = Omit<DecisionRequest, 'revision'> | null;

export interface PlannedSubmission {
  poi: PoiDetails;
  authorId: string;
  ageDays: number;
  content: Content;
  /** Null leaves it pending. */
  outcome: Outcome;
}

const UNPUBLISHED_SUBMISSIONS: { content: Content; outcome: Outcome }[] = [
  {
    content: { rating: 5, text: 'Woke to frost on the swag and a mob of roos outside. Magic.' },
    outcome: null,
  },
  { content: ['creek', 'afternoon'], outcome: null },
  {
    content: { rating: 4, text: 'Plenty of room midweek. Take the last few kilometres slowly.' },
    outcome: null,
  },
  {
    content: { rating: 5, text: 'Selling a roof rack, barely used. Find me at camp.' },
    outcome: { decision: 'reject', reason: 'Spam or advertising' },
  },
  { content: ['windmill', 'night'], outcome: { decision: 'reject', reason: 'Wrong place' } },
];

function sliceRotated<Item>(items: readonly Item[], offset: number, count: number): Item[] {
  const start = offset % items.length;
  return [...items.slice(start), ...items.slice(0, start)].slice(0, count);
}

/** `index` is the POI's position within its category. Every fifth POI gets no review. */
function selectContent({ name, category }: PoiDetails, index: number): Content[] {
  const reviews = SAMPLE_REVIEWS[category] ?? [];
  const scenes = SAMPLE_SCENES[category] ?? [];
  if (name === FEATURED_POI_NAME) return [...reviews, ...scenes];
  return [
    ...sliceRotated(reviews, index, 4 - (index % 5)),
    ...sliceRotated(scenes, index + 1, index < ILLUSTRATED_POI_COUNT ? 1 : 0),
  ];
}

/** The first of `authorIds` writes the pending and rejected items, and the others the approved ones. */
export function planSubmissions(
  pois: PoiDetails[],
  [firstAuthorId = '', ...authorIds]: string[],
): PlannedSubmission[] {
  const approved = poiCategorySchema.options.flatMap((category) =>
    pois
      .filter((poi) => poi.category === category)
      .flatMap((poi, poiIndex) =>
        selectContent(poi, poiIndex).map((content, index): PlannedSubmission => ({
          poi,
          content,
          authorId: authorIds[(poiIndex + index) % authorIds.length] ?? firstAuthorId,
          ageDays: 6 + poiIndex + index * 17,
          outcome: { decision: 'approve' },
        })),
      ),
  );
  const campsites = pois.filter(({ category }) => category === 'campsite');
  const unpublished = UNPUBLISHED_SUBMISSIONS.flatMap((submission, index) => {
    const poi = campsites[index];
    return poi ? { ...submission, poi, authorId: firstAuthorId, ageDays: 5 - index } : [];
  });
  return [...approved, ...unpublished];
}
