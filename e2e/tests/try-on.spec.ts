import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { CAMERA } from '../support/browser';
import { expect, test } from '../support/shop';
import { button, openConfigurator } from '../support/shopper';

const MODEL = 'verona-2';
const TRY_ON = `/doors/${MODEL}/try-on`;

const door = (page: Page) => page.getByRole('img', { name: /in your doorway$/ });

async function markDoorway(page: Page, ...corners: [number, number][]) {
  await expect(page.getByText(/Tap one corner|Too close/)).toBeVisible();
  await page.touchscreen.tap(...corners[0]);
  await expect(page.getByText('Now tap the opposite corner')).toBeVisible();
  await page.touchscreen.tap(...corners[1]);
}

/** Moves real fingers, each given as [from x, from y, to x, to y]. */
async function slide(page: Page, ...fingers: number[][]) {
  const touch = await page.context().newCDPSession(page);
  const at = (share: number) =>
    fingers.map(([x, y, toX, toY], id) => ({ id, x: x + (toX - x) * share, y: y + (toY - y) * share }));
  await touch.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: at(0) });
  for (let step = 1; step <= 20; step++) {
    await touch.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: at(step / 20) });
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
  await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** A part of a picture as a few RGB values, coarse enough that resampling and JPEG do not matter. */
async function sample(picture: Buffer | string, { x, y, width, height }, across: number, down: number) {
  const density = (await sharp(picture).metadata()).width / 390;
  const [left, top, wide, high] = [x, y, width, height].map((points) => Math.round(points * density));
  const part = sharp(picture).extract({ left, top, width: wide, height: high });
  return [...(await part.resize(across, down, { fit: 'fill' }).removeAlpha().raw().toBuffer())];
}

/** Chromium's fake camera films a green field. */
const isCameraGreen = ([red, green, blue]: number[]) => green > 100 && green > 2 * red && green > 2 * blue;

test(
  'Acceptance check 9: with the camera denied, the explanation and "Open settings" are shown',
  CAMERA,
  async ({ page }) => {
    await openConfigurator(page, MODEL);
    await button(page, 'Try in room').click();
    await expect(page.getByText('Camera access is needed')).toBeVisible();
    await expect(page.getByText(/uses the camera to show this door/)).toBeVisible();

    await button(page, 'Open settings').click();
    await expect(page.getByRole('dialog')).toContainText('open the site’s permissions');
    await page.context().grantPermissions(['camera']);
    await button(page, 'Check again').click();
    await expect(page.getByText('Tap one corner of the doorway')).toBeVisible();
  },
);

test('the try-on starts by itself on return from allowing the camera', CAMERA, async ({ page }) => {
  await page.goto(TRY_ON);
  await expect(button(page, 'Open settings')).toBeVisible();
  await page.context().grantPermissions(['camera']);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(page.getByText('Tap one corner of the doorway')).toBeVisible();
});

test('a device with no camera says so', CAMERA, async ({ page }) => {
  await page.addInitScript(() => (navigator.mediaDevices.enumerateDevices = async () => []));
  await page.goto(TRY_ON);
  await expect(page.getByText('Try-on is not available on this device')).toBeVisible();
});

test.describe('with a camera', CAMERA, () => {
  test.use({ permissions: ['camera'] });

  test('a shopper marks a doorway, drags, pinches past both limits and saves the room with the door', async ({
    page,
  }) => {
    await page.goto(`${TRY_ON}?size=800x2000`);
    await markDoorway(page, [290, 220], [100, 580]);
    await expect(page.getByText('Drag to move, pinch to resize')).toBeVisible();

    // The leaf is 360 high and so 144 wide; the casing adds its width above and on both sides.
    const fitted = await door(page).boundingBox();
    expect(Math.abs(fitted.width - 144 - 2 * (fitted.height - 360))).toBeLessThan(2);
    expect(Math.abs(fitted.y + fitted.height - 580)).toBeLessThan(1);
    expect(Math.abs(fitted.x + fitted.width / 2 - 195)).toBeLessThan(1);
    const zoom = async () => {
      const { width, height } = await door(page).boundingBox();
      return [width / fitted.width, height / fitted.height].map((factor) => factor.toFixed(2));
    };

    await slide(page, [195, 400, 255, 480]);
    const dragged = await door(page).boundingBox();
    expect(Math.hypot(dragged.x - fitted.x - 60, dragged.y - fitted.y - 80)).toBeLessThan(12);

    await slide(page, [195, 380, 195, 130], [195, 420, 195, 670]);
    await expect.poll(zoom).toEqual(['2.00', '2.00']);
    await slide(page, [195, 130, 195, 385], [195, 670, 195, 415]);
    await expect.poll(zoom).toEqual(['0.50', '0.50']);
    for (let presses = 0; presses < 2; presses++) await button(page, 'Make the door larger').click();
    await expect.poll(async () => Number((await zoom())[1])).toBeGreaterThan(0.59);

    const placed = await door(page).boundingBox();
    const onScreen = await page.screenshot();
    const shutter = await button(page, 'Take a photo').boundingBox();
    const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Take a photo').click()]);
    await expect(page.getByText('Photo downloaded')).toBeVisible();
    const photo = await download.path();
    const { width, height, format } = await sharp(photo).metadata();
    expect([format, width / height]).toEqual(['jpeg', 390 / 844]);

    const inner = { x: placed.x + 2, y: placed.y + 2, width: placed.width - 4, height: placed.height - 4 };
    const [saved, seen] = await Promise.all([photo, onScreen].map((picture) => sample(picture, inner, 5, 10)));
    expect(Math.max(...saved.map((value, at) => Math.abs(value - seen[at])))).toBeLessThan(25);
    expect(isCameraGreen(await sample(photo, inner, 1, 1))).toBe(false);
    const beside = { ...placed, x: placed.x - 12, width: 10 };
    const underHint = { x: 80, y: 14, width: 200, height: 10 };
    for (const room of [beside, underHint, shutter]) expect(isCameraGreen(await sample(photo, room, 1, 1))).toBe(true);
  });

  test('a double door fills its doorway, and stays put when the Offline strip goes', async ({ page, context }) => {
    await page.goto('/doors/neva-1/try-on?size=600x2000&leaves=2');
    await markDoorway(page, [75, 200], [315, 600]);
    await expect(button(page, 'Take a photo')).toBeEnabled();
    const places = () => Promise.all([door(page).boundingBox(), page.locator('video').boundingBox()]);
    const before = await places();
    expect(before[0].width).toBeGreaterThan(240);
    for (const offline of [true, false]) {
      await context.setOffline(offline);
      await expect(page.getByText('Offline', { exact: true })).toBeVisible({ visible: offline });
      expect(await places()).toEqual(before);
    }
  });

  test('taps too close together ask for a new pair, and a doorway can be marked again', async ({ page }) => {
    await page.goto(TRY_ON);
    await markDoorway(page, [200, 300], [215, 320]);
    await expect(page.getByText(/Too close together/)).toBeVisible();
    await expect(door(page)).toHaveCount(0);

    // The first corner lies under the hint.
    await markDoorway(page, [100, 30], [350, 500]);
    await slide(page, [200, 300, 100, 400]);
    await button(page, 'Mark again').click();
    await markDoorway(page, [20, 700], [180, 400]);
    await expect(button(page, 'Take a photo')).toBeEnabled();
    const { x, y, width, height } = await door(page).boundingBox();
    expect(Math.hypot(x + width / 2 - 100, y + height - 700)).toBeLessThan(1.5);
  });

  test('the tap that ends the marking does not press the control that appears under it', async ({ page }) => {
    await page.goto(TRY_ON);
    await markDoorway(page, [330, 200], [80, 780]);
    await expect(button(page, 'Take a photo')).toBeEnabled();
    await expect(door(page)).toBeVisible();
  });

  test('leaving turns the camera off', async ({ page }) => {
    await openConfigurator(page, MODEL);
    await button(page, 'Try in room').click();
    const track = await page.waitForFunction(() => document.querySelector('video')?.srcObject?.getTracks()[0]);
    await button(page, 'Back').click();
    await expect.poll(() => track.evaluate(({ readyState }) => readyState)).toBe('ended');
  });

  test('a door whose art has not loaded cannot be photographed', async ({ page }) => {
    await page.route('**/media/**', (route) => route.abort());
    await page.goto(TRY_ON);
    await markDoorway(page, [100, 200], [280, 600]);
    await expect(page.getByText(/Loading the door/)).toBeVisible();
    await expect(button(page, 'Take a photo')).toBeDisabled();
  });
});
