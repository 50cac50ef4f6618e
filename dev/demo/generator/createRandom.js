const { createCipheriv, createHash } = require('node:crypto');

const BLOCK_BYTES = 65_536;

/** Returns random helpers whose whole sequence is determined by the string `seed`. */
function createRandom(seed) {
  // A stream cipher over zeros is Node's built-in way to get reproducible random bytes.
  const key = createHash('sha256').update(seed).digest();
  const cipher = createCipheriv('aes-256-ctr', key, Buffer.alloc(16));
  let block = Buffer.alloc(0);
  let position = 0;

  function takeBytes(byteCount) {
    if (position + byteCount > block.length) {
      block = cipher.update(Buffer.alloc(BLOCK_BYTES));
      position = 0;
    }
    position += byteCount;
    return block.subarray(position - byteCount, position);
  }

  function getFraction() {
    return takeBytes(4).readUInt32BE() / 2 ** 32;
  }

  /** Both bounds are inclusive. */
  function getInteger(min, max) {
    return min + Math.floor(getFraction() * (max - min + 1));
  }

  function hasChance(probability) {
    return getFraction() < probability;
  }

  function pickItem(items) {
    return items[getInteger(0, items.length - 1)];
  }

  /** Favors the first items, as a few large clients account for much of a team's work. */
  function pickSkewedItem(items) {
    return items[Math.floor(getFraction() ** 2 * items.length)];
  }

  function createUuid() {
    const hex = takeBytes(15).toString('hex');
    return hex.replace(/(.{8})(.{4})(.{3})(.{3})(.{12})/, '$1-$2-4$3-8$4-$5');
  }

  return { getFraction, getInteger, hasChance, pickItem, pickSkewedItem, createUuid };
}

module.exports = { createRandom };
