const HISTORY_DAYS = 5 * 365;

/** Returns a day of the team's history, or up to `futureDays` ahead, as an offset from today. */
function generateDayOffset(random, futureDays = 0) {
  return random.getInteger(-HISTORY_DAYS, futureDays);
}

function generateOfficeTime(random) {
  return `${random.getInteger(8, 18)}:${random.pickItem(['00', '00', '15', '30'])}`;
}

module.exports = { generateDayOffset, generateOfficeTime };
