/** Makes `Date.now()` run from `instant` in each test of the file. Timers stay real. */
export function startClockAt(instant) {
  const readRealTime = Date.now;

  beforeEach(() => {
    const offsetMs = Date.parse(instant) - readRealTime();
    Date.now = () => readRealTime() + offsetMs;
  });

  afterAll(() => {
    Date.now = readRealTime;
  });
}
