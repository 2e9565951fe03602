import { test } from '../support/fixtures';
import { runJourney } from '../support/journey';

test.use({ geolocation: { latitude: -35.2809, longitude: 149.13, accuracy: 5 } });

test('a trip from a Canberra address to Mount Clear is planned, driven offline and shared', async ({
  page,
  backend,
  openDevice,
}) => {
  test.slow();
  await runJourney(
    { page, backend, openDevice },
    {
      homeText: '20 Limestone Ave, Ainslie ACT',
      homeRowName: '(20 )?Limestone Avenue',
      campsiteName: 'Mount Clear Campground',
      accessRoadName: 'Boboyan Road',
    },
  );
});
