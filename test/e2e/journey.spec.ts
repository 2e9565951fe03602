import { test } from '../support/fixtures';
import { runJourney } from '../support/journey';

test('end-to-end scenario: a trip is planned, driven offline over two days and shared', async ({
  page,
  backend,
  openDevice,
}) => {
  test.slow();
  await runJourney(
    { page, backend, openDevice },
    {
      homeText: 'Quorn',
      homeRowName: 'Quorn',
      campsiteName: 'Brachina East Campground',
      accessRoadName: 'Brachina Gorge Road',
    },
  );
});
