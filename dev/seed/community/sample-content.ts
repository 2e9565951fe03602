import type { PoiCategory } from '@saltbush/core/api/enums';
import type { PoiEditInput } from '@saltbush/core/api/poi-edits';
import type { ReviewInput } from '@saltbush/core/api/reviews';
import type { Scene } from './illustrations/landscape';

// Everything in this file is model-written sample content. It describes no real visit.

export const SAMPLE_AUTHORS = [
  { displayName: 'lowrange', vehicle: 'LandCruiser 79 Series' },
  { displayName: 'swag_and_billy', vehicle: 'Troop Carrier' },
  { displayName: 'bulldust42', vehicle: 'Patrol Y62' },
  { displayName: 'the_big_lap', vehicle: 'Ranger with off-road van' },
  { displayName: 'mallee.rambler', vehicle: 'Prado 150' },
  { displayName: 'corrugations', vehicle: 'HiLux with rooftop tent' },
  { displayName: 'gibberplain', vehicle: 'Defender 110' },
  { displayName: 'two_spares', vehicle: 'D-Max with camper trailer' },
  { displayName: 'wedgetail', vehicle: 'Pajero Sport' },
  { displayName: 'damper_days', vehicle: 'Jimny' },
  { displayName: 'redgum_camp', vehicle: null },
  { displayName: 'no_fixed_plans', vehicle: 'Everest' },
];

export type SampleReview = Pick<ReviewInput, 'rating' | 'text'>;

/** Each corrects the POI named `poiName`, or adds one of `kind`. */
export const SAMPLE_EDITS: (Pick<PoiEditInput, 'kind' | 'changes'> & {
  poiName?: string;
  isPending?: true;
})[] = [
  { poiName: 'Hookina Creek Campground', changes: { hasFee: false, dogs: true, caravans: true } },
  {
    kind: 'campsite',
    changes: {
      name: 'Old Quarry Bush Camp',
      position: { lat: -31.842, lon: 138.462 },
      hasFee: false,
      dogs: true,
    },
  },
  {
    poiName: 'Hawker Overflow Campground',
    changes: { hasFee: true, charge: '$10 a night' },
    isPending: true,
  },
];

export const SAMPLE_REVIEWS: Partial<Record<PoiCategory, SampleReview[]>> = {
  campsite: [
    {
      rating: 5,
      text: 'Big shady sites under the gums, and the range glows red just before sunset. Booked two nights and stayed five.',
    },
    {
      rating: 4,
      text: 'We came in late with the camper on and still found a level spot. Bring solid pegs, because the ground is stony, and bring your own firewood. Mornings were close to freezing in July but the days were perfect for walking. Emus wandered through at breakfast. Fill the tanks before you come and you can happily sit here for a week.',
    },
    { rating: 5, text: 'The best night sky of our whole trip. Set an alarm for sunrise too.' },
    {
      rating: 4,
      text: 'A good base for the gorge drives. Fills up in the school holidays, so arrive early.',
    },
    { rating: 3, text: 'Lovely spot, but we struck a windy week. Pack a fly net in the warmer months.' },
    { rating: 5, text: 'Quiet, tidy and full of birds. The kids spent all day in the creek bed.' },
    { rating: 5, text: '' },
    { rating: 4, text: 'Room to turn the van around, and enough sun for the solar panels.' },
    { rating: 5, text: 'Wallabies on the rocks at dusk. We’ll be back in spring for the wildflowers.' },
  ],
  caravan_park: [
    { rating: 5, text: 'Just what we needed after a week of dust. Easy to get the van in and out.' },
    { rating: 4, text: 'A handy stop to catch up on the washing before heading north.' },
    { rating: 5, text: 'Friendly neighbours and a great view of the hills from our site.' },
  ],
  lookout: [
    { rating: 5, text: 'Come in the last hour of light. Ridge after ridge, all the way to the horizon.' },
    { rating: 4, text: 'Well worth the detour. Hold on to your hat at the top.' },
    { rating: 5, text: 'Had it to ourselves at sunrise, apart from a pair of eagles.' },
  ],
  national_park: [
    { rating: 5, text: 'Allow at least four days. Every gorge is different.' },
    { rating: 5, text: 'Ancient country. Check the road report after any rain.' },
  ],
};

/** Newest first, so the first scene of a POI is its hero image. */
export const SAMPLE_SCENES: Partial<Record<PoiCategory, Scene[]>> = {
  campsite: [
    ['camp', 'afternoon'],
    ['creek', 'dawn'],
    ['camp', 'night'],
    ['track', 'day'],
    ['creek', 'dusk'],
    ['camp', 'dawn'],
  ],
  caravan_park: [
    ['windmill', 'dusk'],
    ['windmill', 'day'],
  ],
  lookout: [
    ['track', 'dusk'],
    ['track', 'afternoon'],
    ['track', 'dawn'],
  ],
  national_park: [['creek', 'day']],
};
