import { setTimeout as sleep } from 'node:timers/promises';

const STEPS = 12;
/** Longer than any long press in the app. */
const HOLD_MS = 700;

/** The point at shares of an element's width and height, once the element has come to rest and is uncovered. */
export async function pointIn(locator, across = 0.5, down = 0.5) {
  await locator.tap({ trial: true });
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + across * width, y: y + down * height };
}

/** Fingers on the screen, as the browser's own input events. */
export async function touchScreen(page) {
  const session = await page.context().newCDPSession(page);
  const send = (type, fingers) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: fingers.map((finger, id) => ({ ...finger, id })),
    });
  // Timed in the page, behind the app's own timers, however busy the machine is.
  const rest = (ms) =>
    page.evaluate((delay) => new Promise((done) => setTimeout(() => requestAnimationFrame(done), delay)), ms);

  async function gesture(fingersAt, { holdMs = 0, steps = STEPS } = {}) {
    // Sent without waiting, so that a slow machine cannot turn the start of a swipe into a long press.
    const sent = [send('touchStart', fingersAt(0))];
    if (holdMs) await sent[0].then(() => rest(holdMs));
    for (let step = 1; step <= steps; step++) {
      sent.push(send('touchMove', fingersAt(step / steps)));
      await (step > 2 ? Promise.all(sent) : sleep(0));
    }
    // Fingers that rest before they lift throw nothing.
    await rest(150);
    await send('touchEnd', []);
  }

  const along =
    ({ x, y }, { right = 0, down = 0 }) =>
    (share) => [{ x: x + share * right, y: y + share * down }];

  return {
    longPress: (point) => gesture(() => [point], { holdMs: HOLD_MS, steps: 0 }),
    swipe: (point, by) => gesture(along(point, by)),
    holdAndDrag: (point, by) => gesture(along(point, by), { holdMs: HOLD_MS }),
    pinch: ({ x, y }, fromGap, toGap) =>
      gesture((share) =>
        [-0.5, 0.5].map((side) => ({ x: x + side * (fromGap + share * (toGap - fromGap)), y })),
      ),
  };
}
