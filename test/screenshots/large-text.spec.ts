import { getButton, openTab } from '../support/app-actions';
import { expect, test } from '../support/fixtures';
import { planRouteTo, savePlanToNewTrip } from '../support/planner-actions';
import { findPoi } from '../support/poi-actions';
import { startRecording } from '../support/recording-actions';
import { captureScreen } from '../support/screenshots';

const LONGEST_NAME = 'Oodnadatta Track, Simpson Desert and the long way home through Innamincka in May';

/** The browser build has no system text size, so each run of text is enlarged by 30% in place. */
async function captureEnlarged(page, name) {
  await page.evaluate(() => {
    for (const element of document.querySelectorAll('[dir="auto"]:not([aria-hidden]):not([data-enlarged])')) {
      const { fontSize, lineHeight } = getComputedStyle(element);
      Object.assign(element.style, {
        fontSize: `calc(${fontSize} * 1.3)`,
        lineHeight: `calc(${lineHeight} * 1.3)`,
      });
      element.dataset.enlarged = '';
    }
  });
  await captureScreen(page, `large-text-${name}`);
}

test('large text and an 80-character name', async ({ page, backend }) => {
  await page.goto('plan');
  await planRouteTo(page, 'Birdsville');
  await savePlanToNewTrip(page, LONGEST_NAME);
  await captureEnlarged(page, 'planner');
  await openTab(page, 'Trips');
  await expect(getButton(page, /Oodnadatta Track, Simpson/)).toBeVisible();
  await captureEnlarged(page, 'trips');
  await getButton(page, /Oodnadatta Track, Simpson/).click();
  await expect(page.getByRole('heading', { name: LONGEST_NAME })).toBeVisible();
  await captureEnlarged(page, 'trip-detail');
  await startRecording(page);
  await captureEnlarged(page, 'recording');
  await page.goto(`pois/${(await findPoi(backend, 'Wilpena Pound Campground')).id}`);
  await expect(page.getByRole('article').first()).toBeVisible();
  await captureEnlarged(page, 'poi');
});
