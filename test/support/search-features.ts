export const HAWKER = { lat: -31.89, lon: 138.42 };
const createNode = (tags, name, lat, lon) => ({
  tags: { ...tags, ...(name && { name }) },
  point: [lon, lat],
});
const createRoad = (name, highway, surface, ...line) => ({ tags: { name, highway, surface }, line });
const createHouse = (number, lon) =>
  createNode(
    { 'addr:housenumber': number, 'addr:street': 'George Street', 'addr:postcode': '5434' },
    null,
    -31.891,
    lon,
  );
export const SEARCH_FEATURES = [
  createNode({ place: 'village' }, 'Hawker', HAWKER.lat, HAWKER.lon),
  createNode({ place: 'suburb' }, 'Hawker', -35.245, 149.035),
  createNode({ place: 'town' }, 'Cooma', -36.235, 149.125),
  createNode({ place: 'town' }, 'St George', -28.04, 148.58),
  createNode({ place: 'hamlet' }, 'William Creek', -28.907, 136.34),
  createNode({ natural: 'peak' }, 'Mount Clear', -35.88, 149.07),
  createNode({ natural: 'peak', alt_name: 'Ayers Rock' }, 'Uluṟu', -25.345, 131.036),
  createNode({ place: 'locality' }, 'K’gari', -25.24, 153.13),
  createNode({ amenity: 'fuel', brand: 'Ampol' }, 'Monaro Motors', -36.23, 149.13),
  createNode({ amenity: 'fuel' }, null, -31.888, 138.421),
  createNode({ amenity: 'sanitary_dump_station' }, null, -31.887, 138.425),
  createNode({ tourism: 'camp_site' }, 'Wilpena Pound Campground', -31.53, 138.6),
  createNode({ tourism: 'camp_site' }, '80 Mile Beach', -19.75, 120.67),
  createRoad('George Street', 'residential', 'asphalt', [138.42, -31.891], [138.424, -31.891]),
  createRoad('George Street', 'residential', 'asphalt', [149.12, -36.236], [149.124, -36.236]),
  createRoad('William Creek Road', 'secondary', 'gravel', [134.8, -29], [135.5, -28.95]),
  createRoad('William Creek Road', 'secondary', 'gravel', [135.5, -28.95], [136, -28.92]),
  createRoad('William Creek Road', 'secondary', 'gravel', [136.01, -28.92], [136.34, -28.907]),
  createNode({ place: 'locality', postal_code: '2630' }, 'Shannons Flat', -35.92, 148.97),
  createNode(
    { 'addr:housenumber': '1', 'addr:street': 'Sharp Street', 'addr:postcode': '2630' },
    null,
    -36.234,
    149.126,
  ),
  {
    tags: { boundary: 'national_park', name: 'Ikara National Park' },
    line: [
      [138.5, -31.6],
      [138.7, -31.6],
      [138.7, -31.4],
      [138.5, -31.4],
      [138.5, -31.6],
    ],
  },
  {
    tags: { waterway: 'river', name: 'Cooper Creek' },
    line: [
      [140.7, -27.74],
      [140.8, -27.75],
    ],
  },
  {
    tags: { waterway: 'river', name: 'Finke River' },
    line: [
      [133.2, -24.5],
      [133.3, -24.6],
    ],
  },
  createNode({ natural: 'water' }, 'Cullyamurra Waterhole', -27.7, 140.84),
  createNode({ tourism: 'viewpoint' }, 'East Bluff', -25.25, 126.51),
  ...Array.from({ length: 20 }, (_value, index) =>
    createNode({ tourism: 'viewpoint' }, `West Bluff ${100 + index}`, -25.7 + index / 20, 124.1),
  ),
  createHouse('10', 138.421),
  createHouse('30', 138.423),
];
